import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../../../domain/limits.js';
import OptionList from '../../../components/OptionList.js';
import Section from '../../../components/Section.js';
import TextField from '../../../components/TextField.js';
import { createLengthRules } from '../../../utils/fieldRules.js';
import { joinDetails } from '../../../utils/format.js';
import { ACTIONS } from './actions.js';
import { listReasonOptions } from './reasonOptions.js';

/** The reason for `action`: a ready-made text, or the moderator's own words. */
export default function ReasonField({ control, action, memberLocale }) {
  const { t } = useTranslation();
  const { isReasonShared } = ACTIONS[action];
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({
    control,
    name: 'reason',
    rules: createLengthRules(t, { min: 1, max: LIMITS.noteLength }),
  });
  const sharedHint = joinDetails([
    t('moderation.form.sharedHint'),
    memberLocale &&
      t('moderation.form.memberLanguage', { language: t(`language.${memberLocale}`) }),
  ]);

  return (
    <Section title={t('moderation.form.why')}>
      <OptionList
        label={t('moderation.form.why')}
        options={listReasonOptions(action, memberLocale, t)}
        value={value}
        onChange={onChange}
      />
      <TextField
        ref={ref}
        label={t('moderation.form.reason')}
        hint={isReasonShared ? sharedHint : t('moderation.form.privateHint')}
        error={error?.message}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        counterLimit={LIMITS.noteLength}
        multiline
      />
    </Section>
  );
}
