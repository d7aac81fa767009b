import { useTranslation } from 'react-i18next';
import { isDisplayNameAllowed } from '../../../domain/account.js';
import { LIMITS } from '../../../domain/limits.js';
import FormTextField from '../../components/FormTextField.js';
import { createLengthRules } from '../../utils/fieldRules.js';

export default function DisplayNameField({ control, ...props }) {
  const { t } = useTranslation();
  const validate = {
    length: createLengthRules(t, LIMITS.displayNameLength).validate,
    characters: (value) => isDisplayNameAllowed(value.trim()) || t('signIn.nameNotAllowed'),
  };
  return (
    <FormTextField
      control={control}
      name="displayName"
      rules={{ validate }}
      label={t('signIn.nameLabel')}
      hint={t('signIn.nameHint')}
      counterLimit={LIMITS.displayNameLength.max}
      autoCapitalize="words"
      autoCorrect={false}
      returnKeyType="done"
      {...props}
    />
  );
}
