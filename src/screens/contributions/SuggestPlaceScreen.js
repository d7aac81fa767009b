import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SERVICE_CATEGORIES } from '../../../domain/categories.js';
import { LIMITS } from '../../../domain/limits.js';
import { createSuggestion } from '../../api/contributions.js';
import FormTextField from '../../components/FormTextField.js';
import Header from '../../components/Header.js';
import Screen from '../../components/Screen.js';
import SubmitFooter from '../../components/SubmitFooter.js';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard.js';
import { useWrite } from '../../hooks/useWrite.js';
import { getErrorMessage } from '../../utils/errorMessages.js';
import { createLengthRules } from '../../utils/fieldRules.js';
import CategoryField from './CategoryField.js';
import DuplicateWarning from './DuplicateWarning.js';
import PositionField from './PositionField.js';
import SuggestionDetails from './SuggestionDetails.js';

const EMPTY_SUGGESTION = {
  name: '',
  category: null,
  address: '',
  position: null,
  phone: '',
  website: '',
  languages: [],
  facilities: [],
  note: '',
};

const FIELDS_BY_ERROR_CODE = {
  outside_coverage: 'position',
  invalid_phone: 'phone',
  invalid_website: 'website',
};

function toSuggestionInput({ category, position, languages, facilities, ...texts }) {
  return {
    ...Object.fromEntries(Object.entries(texts).map(([name, text]) => [name, text.trim()])),
    category,
    lat: position.lat,
    lng: position.lng,
    // Chips that were picked under another category are no longer on screen.
    languages: SERVICE_CATEGORIES.includes(category) ? languages : [],
    facilities: category === 'mosque' ? facilities : [],
  };
}

export default function SuggestPlaceScreen() {
  const { t } = useTranslation();
  const { control, handleSubmit, setError, formState } = useForm({
    defaultValues: EMPTY_SUGGESTION,
  });
  const leaveScreen = useUnsavedChangesGuard(formState.isDirty);
  const write = useWrite(createSuggestion, {
    successMessage: t('suggestion.done'),
    onSuccess: () => leaveScreen(),
    onError(error) {
      const fieldName = FIELDS_BY_ERROR_CODE[error.code];
      if (fieldName) setError(fieldName, { message: getErrorMessage(error, t) });
    },
  });

  return (
    <Screen
      header={<Header title={t('suggestion.title')} subtitle={t('suggestion.subtitle')} />}
      footer={
        <SubmitFooter
          write={write}
          label={t('suggestion.submit')}
          fieldErrors={formState.errors}
          onSubmit={handleSubmit((values) => write.submit(toSuggestionInput(values)))}
        />
      }
    >
      <FormTextField
        control={control}
        name="name"
        rules={createLengthRules(t, { min: 1, max: LIMITS.placeNameLength })}
        label={t('suggestion.name')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <CategoryField control={control} />
      <FormTextField
        control={control}
        name="address"
        rules={createLengthRules(t, { min: 1, max: LIMITS.addressLength })}
        label={t('suggestion.address')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <PositionField control={control} />
      <DuplicateWarning control={control} />
      <SuggestionDetails control={control} />
    </Screen>
  );
}
