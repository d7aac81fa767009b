import { useTranslation } from 'react-i18next';
import { parseEmail } from '../../../domain/account.js';
import FormTextField from '../../components/FormTextField.js';

export default function EmailField({ control, ...props }) {
  const { t } = useTranslation();
  return (
    <FormTextField
      control={control}
      name="email"
      rules={{ validate: (value) => parseEmail(value) !== null || t('errors.invalid_email') }}
      label={t('signIn.emailLabel')}
      placeholder={t('signIn.emailExample')}
      isLeftToRight
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="go"
      {...props}
    />
  );
}
