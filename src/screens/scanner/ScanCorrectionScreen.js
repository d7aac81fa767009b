import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../../domain/limits.js';
import { correctScanText } from '../../api/scans.js';
import Banner from '../../components/Banner.js';
import FormTextField from '../../components/FormTextField.js';
import Header from '../../components/Header.js';
import QueryView from '../../components/QueryView.js';
import Screen from '../../components/Screen.js';
import SubmitFooter from '../../components/SubmitFooter.js';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard.js';
import { useWrite } from '../../hooks/useWrite.js';
import { createLengthRules } from '../../utils/fieldRules.js';
import { useScan, useScanCache } from './useScanQueries.js';

export default function ScanCorrectionScreen({ route }) {
  const { t, i18n } = useTranslation();
  const { scanId } = route.params;
  const query = useScan(scanId);
  const cacheScan = useScanCache();
  const { control, handleSubmit, formState } = useForm({
    values: { ingredientsText: query.data?.ingredientsText ?? '' },
  });
  const leaveScreen = useUnsavedChangesGuard(formState.isDirty);
  const write = useWrite(
    (ingredientsText) => correctScanText(scanId, { ingredientsText, language: i18n.language }),
    {
      onSuccess(scan) {
        cacheScan(scan);
        leaveScreen();
      },
    },
  );
  const submitText = handleSubmit(({ ingredientsText }) => write.submit(ingredientsText.trim()));

  return (
    <Screen
      header={<Header title={t('scanner.correction.title')} />}
      footer={
        query.data && (
          <SubmitFooter
            write={write}
            label={t('scanner.correction.submit')}
            onSubmit={submitText}
          />
        )
      }
    >
      <QueryView query={query} skeletonRowCount={2}>
        {() => (
          <>
            <Banner message={t('scanner.correction.hint')} />
            <FormTextField
              control={control}
              name="ingredientsText"
              rules={createLengthRules(t, { min: 1, max: LIMITS.ingredientsTextLength })}
              label={t('scanner.result.listedText')}
              multiline
              numberOfLines={10}
              autoCapitalize="none"
              autoCorrect={false}
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
