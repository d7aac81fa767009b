import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CATEGORIES } from '../../../domain/categories.js';
import ChipSelect from '../../components/ChipSelect.js';
import Field from '../../components/Field.js';
import { CATEGORY_ICONS } from '../../utils/theme.js';

export default function CategoryField({ control }) {
  const { t } = useTranslation();
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({
    control,
    name: 'category',
    rules: { required: t('suggestion.categoryRequired') },
  });
  return (
    <Field label={t('suggestion.category')} error={error?.message}>
      <ChipSelect
        label={t('suggestion.category')}
        options={CATEGORIES.map((category) => ({
          value: category,
          icon: CATEGORY_ICONS[category],
          label: t(`category.${category}`),
        }))}
        values={value ? [value] : []}
        onChange={(categories) => onChange(categories.at(-1) ?? null)}
      />
    </Field>
  );
}
