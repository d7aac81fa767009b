import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SERVICE_CATEGORIES } from '../../../domain/categories.js';
import { LIMITS } from '../../../domain/limits.js';
import Badge from '../../components/Badge.js';
import Column from '../../components/Column.js';
import ContactFields from '../../components/ContactFields.js';
import FormTextField from '../../components/FormTextField.js';
import PlaceFeatureField from '../../components/PlaceFeatureField.js';
import Section from '../../components/Section.js';
import { createLengthRules } from '../../utils/fieldRules.js';

/** The optional fields of a suggestion. */
export default function SuggestionDetails({ control }) {
  const { t } = useTranslation();
  const category = useWatch({ control, name: 'category' });
  return (
    <Section title={t('suggestion.details')} trailing={<Badge label={t('suggestion.optional')} />}>
      <Column gap="lg">
        {category === 'mosque' && <PlaceFeatureField control={control} name="facilities" />}
        {SERVICE_CATEGORIES.includes(category) && (
          <PlaceFeatureField control={control} name="languages" />
        )}
        <ContactFields control={control} />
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
