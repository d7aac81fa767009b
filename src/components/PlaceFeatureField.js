import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FACILITIES } from '../../domain/categories.js';
import { SPOKEN_LANGUAGES } from '../../domain/languages.js';
import { FACILITY_ICONS } from '../utils/theme.js';
import ChipSelect from './ChipSelect.js';
import Field from './Field.js';

function listOptions(name, t) {
  return name === 'languages'
    ? SPOKEN_LANGUAGES.map((value) => ({ value, label: t(`language.${value}`) }))
    : FACILITIES.map((value) => ({
        value,
        icon: FACILITY_ICONS[value],
        label: t(`facility.${value}`),
      }));
}

/** Chips for the form field `name` of a place, which is 'languages' or 'facilities'. */
export default function PlaceFeatureField({ control, name }) {
  const { t } = useTranslation();
  const {
    field: { value, onChange },
  } = useController({ control, name });
  const label = t(`placeForm.${name}`);
  return (
    <Field label={label}>
      <ChipSelect label={label} options={listOptions(name, t)} values={value} onChange={onChange} />
    </Field>
  );
}
