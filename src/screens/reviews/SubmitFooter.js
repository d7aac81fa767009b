import Button from '../../components/Button.js';
import ErrorBanner from '../../components/ErrorBanner.js';
import ProgressBar from '../../components/ProgressBar.js';

/** A form's footer for a useWrite result. Retrying sends what the form holds now. */
export default function SubmitFooter({ write, label, progress = null, isDisabled, onSubmit }) {
  return (
    <>
      <ErrorBanner error={write.error} onRetry={onSubmit} />
      {progress !== null && <ProgressBar progress={progress} />}
      <Button
        label={label}
        isLoading={write.isPending}
        isDisabled={isDisabled}
        onPress={onSubmit}
      />
    </>
  );
}
