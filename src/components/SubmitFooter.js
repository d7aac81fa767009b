import { useTranslation } from 'react-i18next';
import Banner from './Banner.js';
import Button from './Button.js';
import ErrorBanner from './ErrorBanner.js';
import ProgressBar from './ProgressBar.js';

/**
 * A form's footer for a useWrite result. Retrying sends what the form holds now. A long form passes
 * react-hook-form's errors as `fieldErrors`, since the invalid field can be out of sight.
 */
export default function SubmitFooter({
  write,
  fieldErrors = {},
  fieldErrorMessage,
  progress = null,
  onSubmit,
  ...buttonProps
}) {
  const { t } = useTranslation();
  const hasFieldErrors = Object.keys(fieldErrors).length > 0 && !write.error;
  return (
    <>
      {hasFieldErrors && (
        <Banner tone="danger" message={fieldErrorMessage ?? t('form.incomplete')} />
      )}
      <ErrorBanner error={write.error} onRetry={onSubmit} />
      {progress !== null && <ProgressBar progress={progress} />}
      <Button {...buttonProps} isLoading={write.isPending} onPress={onSubmit} />
    </>
  );
}
