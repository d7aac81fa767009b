import { useTranslation } from 'react-i18next';
import { hasPhoneSyntax, parseWebsite } from '../../domain/contactDetails.js';
import FormTextField from './FormTextField.js';

function createOptionalTextRules(isValid, message) {
  return { validate: (text) => text.trim() === '' || Boolean(isValid(text.trim())) || message };
}

/** The optional form fields `phone` and `website` of a place. */
export default function ContactFields({ control }) {
  const { t } = useTranslation();
  return (
    <>
      <FormTextField
        control={control}
        name="phone"
        rules={createOptionalTextRules(hasPhoneSyntax, t('errors.invalid_phone'))}
        label={t('placeForm.phone')}
        inputMode="tel"
        isLeftToRight
      />
      <FormTextField
        control={control}
        name="website"
        rules={createOptionalTextRules(parseWebsite, t('errors.invalid_website'))}
        label={t('placeForm.website')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        isLeftToRight
      />
    </>
  );
}
