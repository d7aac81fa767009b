import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../../../domain/limits.js';
import FormTextField from '../../../components/FormTextField.js';
import { createLengthRules } from '../../../utils/fieldRules.js';
import DecisionForm from './DecisionForm.js';

export default function ApproveProductScreen({ route }) {
  const { id, barcode, productName, ingredientsText } = route.params;
  const { t } = useTranslation();
  return (
    <DecisionForm
      action="approve_product"
      id={id}
      subject={productName ?? barcode}
      fields={{ name: '', ingredientsText }}
      renderFields={(control) => (
        <>
          {!productName && (
            <FormTextField
              control={control}
              name="name"
              rules={createLengthRules(t, { max: LIMITS.placeNameLength })}
              label={t('moderation.product.name')}
            />
          )}
          <FormTextField
            control={control}
            name="ingredientsText"
            rules={createLengthRules(t, { min: 1, max: LIMITS.ingredientsTextLength })}
            label={t('moderation.product.ingredients')}
            hint={t('moderation.product.ingredientsHint')}
            autoCorrect={false}
            multiline
          />
        </>
      )}
    />
  );
}
