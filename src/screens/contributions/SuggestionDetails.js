import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FACILITIES, SERVICE_CATEGORIES } from '../../../domain/categories.js';
import { hasPhoneSyntax, parseWebsite } from '../../../domain/contactDetails.js';
import { SPOKEN_LANGUAGES } from '../../../domain/languages.js';
import { LIMITS } from '../../../domain/limits.js';
import Badge from '../../components/Badge.js';
import ChipSelect from '../../components/ChipSelect.js';
import Column from '../../components/Column.js';
import Field from '../../components/Field.js';
import FormTextField from '../../components/FormTextField.js';
import Section from '../../components/Section.js';
import { createLengthRules } from '../../utils/fieldRules.js';
import { FACILITY_ICONS } from '../../utils/theme.js';

/** The optional fields of a suggestion. */
export default function SuggestionDetails({ control }) {
  const { t } = useTranslation();
  const category = useWatch({ control, name: 'category' });

  function createOptionalRules(isValid, message) {
    return { validate: (text) => text.trim() === '' || Boolean(isValid(text.trim())) || message };
  }

  function renderChipField(name, label, options) {
    return (
      <Controller
        key={name}
        control={control}
        name={name}
        render={({ field }) => (
          <Field label={label}>
            <ChipSelect
              label={label}
              options={options}
              values={field.value}
              onChange={field.onChange}
            />
          </Field>
        )}
      />
    );
  }

  return (
    <Section title={t('suggestion.details')} trailing={<Badge label={t('suggestion.optional')} />}>
      <Column gap="lg">
        {category === 'mosque' &&
          renderChipField(
            'facilities',
            t('suggestion.facilities'),
            FACILITIES.map((value) => ({
              value,
              icon: FACILITY_ICONS[value],
              label: t(`facility.${value}`),
            })),
          )}
        {SERVICE_CATEGORIES.includes(category) &&
          renderChipField(
            'languages',
            t('suggestion.languages'),
            SPOKEN_LANGUAGES.map((value) => ({ value, label: t(`language.${value}`) })),
          )}
        <FormTextField
          control={control}
          name="phone"
          rules={createOptionalRules(hasPhoneSyntax, t('errors.invalid_phone'))}
          label={t('suggestion.phone')}
          inputMode="tel"
          isLeftToRight
        />
        <FormTextField
          control={control}
          name="website"
          rules={createOptionalRules(parseWebsite, t('errors.invalid_website'))}
          label={t('suggestion.website')}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          isLeftToRight
        />
        <FormTextField
          control={control}
          name="note"
          rules={createLengthRules(t, { max: LIMITS.noteLength })}
          label={t('suggestion.note')}
          counterLimit={LIMITS.noteLength}
          multiline
        />
      </Column>
    </Section>
  );
}
