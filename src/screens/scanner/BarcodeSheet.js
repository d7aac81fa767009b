import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { normalizeBarcode } from '../../../domain/barcode.js';
import Button from '../../components/Button.js';
import FormTextField from '../../components/FormTextField.js';
import Sheet from '../../components/Sheet.js';

export default function BarcodeSheet({ isVisible, onClose, onSubmit }) {
  const { t } = useTranslation();
  const { control, handleSubmit, reset } = useForm({ defaultValues: { barcode: '' } });
  const submitBarcode = handleSubmit(({ barcode }) => {
    onClose();
    onSubmit(barcode);
    reset();
  });

  return (
    <Sheet title={t('scanner.typed.title')} isVisible={isVisible} onClose={onClose}>
      <FormTextField
        control={control}
        name="barcode"
        rules={{
          validate: (text) => normalizeBarcode(text) !== null || t('errors.invalid_barcode'),
        }}
        label={t('scanner.typed.label')}
        hint={t('scanner.typed.hint')}
        keyboardType="number-pad"
        maxLength={20}
        autoFocus
        isLeftToRight
        onSubmitEditing={() => submitBarcode()}
      />
      <Button label={t('scanner.typed.submit')} onPress={submitBarcode} />
    </Sheet>
  );
}
