import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Banner from '../../../components/Banner.js';
import Button from '../../../components/Button.js';
import ErrorBanner from '../../../components/ErrorBanner.js';
import Screen from '../../../components/Screen.js';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard.js';
import { ACTIONS } from './actions.js';
import DecisionHeader from './DecisionHeader.js';
import ReasonField from './ReasonField.js';
import { isOutdatedError, useDecision } from './useDecision.js';

/**
 * A screen that asks for the reason and sends `action` for the item `id`. The values of `fields`
 * are sent along through `toInput`, and `renderFields(control)` lets the moderator change them.
 * After a stale save, `reloadFields()` resolves to the latest ones, or to undefined if that fails.
 */
export default function DecisionForm({
  action,
  id,
  subject,
  effect,
  memberLocale,
  fields,
  renderFields,
  reloadFields,
  toInput = (values) => values,
}) {
  const { t } = useTranslation();
  const { reasons, isDestructive } = ACTIONS[action];
  const initialReason = isDestructive ? '' : t(`moderation.reason.${reasons[0]}`);
  const defaultValues = { ...fields, reason: initialReason };
  const { control, handleSubmit, reset, formState } = useForm({ defaultValues });
  const leaveScreen = useUnsavedChangesGuard(Object.keys(formState.dirtyFields).length > 0);
  const write = useDecision(action, { onSuccess: () => leaveScreen() });
  const submitForm = handleSubmit(({ reason, ...values }) =>
    write.submit({ id, reason, ...toInput(values) }),
  );

  async function loadLatestFields() {
    const latestFields = await reloadFields();
    if (!latestFields) return;
    reset({ ...defaultValues, ...latestFields }, { keepDirtyValues: true });
    write.reset();
  }

  function renderButton() {
    if (reloadFields && write.error?.code === 'stale_version') {
      return <Button label={t('owner.conflict.load')} onPress={loadLatestFields} />;
    }
    if (isOutdatedError(write.error)) {
      return <Button label={t('moderation.form.goBack')} onPress={() => leaveScreen()} />;
    }
    return (
      <Button
        variant={isDestructive ? 'danger' : 'primary'}
        label={t(`moderation.action.${action}`)}
        isLoading={write.isPending}
        onPress={submitForm}
      />
    );
  }

  return (
    <Screen
      isHeaderScrolling
      header={<DecisionHeader action={action} subject={subject} effect={effect} />}
      footer={
        <>
          {Object.keys(formState.errors).length > 0 && (
            <Banner tone="danger" message={t('suggestion.incomplete')} />
          )}
          <ErrorBanner error={write.error} onRetry={submitForm} />
          {renderButton()}
        </>
      }
    >
      {renderFields?.(control)}
      <ReasonField control={control} action={action} memberLocale={memberLocale} />
    </Screen>
  );
}
