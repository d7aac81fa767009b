import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button.js';
import ErrorBanner from '../../../components/ErrorBanner.js';
import Screen from '../../../components/Screen.js';
import SubmitFooter from '../../../components/SubmitFooter.js';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard.js';
import { ACTIONS } from './actions.js';
import DecisionHeader from './DecisionHeader.js';
import ReasonField from './ReasonField.js';
import { listReasonOptions } from './reasonOptions.js';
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
  const { isDestructive } = ACTIONS[action];
  const initialReason = isDestructive ? '' : listReasonOptions(action, memberLocale, t)[0].value;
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

  function renderFooter() {
    if (!isOutdatedError(write.error)) {
      return (
        <SubmitFooter
          write={write}
          fieldErrors={formState.errors}
          variant={isDestructive ? 'danger' : 'primary'}
          label={t(`moderation.action.${action}`)}
          onSubmit={submitForm}
        />
      );
    }
    return (
      <>
        <ErrorBanner error={write.error} />
        {reloadFields && write.error.code === 'stale_version' ? (
          <Button label={t('owner.conflict.load')} onPress={loadLatestFields} />
        ) : (
          <Button label={t('moderation.form.goBack')} onPress={() => leaveScreen()} />
        )}
      </>
    );
  }

  return (
    <Screen
      isHeaderScrolling
      header={<DecisionHeader action={action} subject={subject} effect={effect} />}
      footer={renderFooter()}
    >
      {renderFields?.(control)}
      <ReasonField control={control} action={action} memberLocale={memberLocale} />
    </Screen>
  );
}
