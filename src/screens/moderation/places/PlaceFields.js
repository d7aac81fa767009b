import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../../../domain/limits.js';
import Field from '../../../components/Field.js';
import FormTextField from '../../../components/FormTextField.js';
import PositionPicker from '../../../components/PositionPicker.js';
import { createLengthRules } from '../../../utils/fieldRules.js';
import CategoryField from '../../contributions/CategoryField.js';

/** Returns the API's PlaceFields for a place or suggestion. */
export function toPlaceFields({ name, nameAr, category, address, lat, lng }) {
  return { name: name ?? '', nameAr: nameAr ?? '', category, address, lat, lng };
}

/** Edits the form values that toPlaceFields returns. */
export default function PlaceFields({ control }) {
  const { t } = useTranslation();
  const { field: latField } = useController({ control, name: 'lat' });
  const { field: lngField } = useController({ control, name: 'lng' });

  function validateName(name, { category }) {
    const min = category === 'mosque' ? 0 : 1;
    return createLengthRules(t, { min, max: LIMITS.placeNameLength }).validate(name);
  }

  function movePin({ lat, lng }) {
    latField.onChange(lat);
    lngField.onChange(lng);
  }

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        rules={{ validate: validateName }}
        label={t('suggestion.name')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="nameAr"
        rules={createLengthRules(t, { max: LIMITS.placeNameLength })}
        label={t('moderation.place.nameAr')}
        autoCorrect={false}
      />
      <CategoryField control={control} />
      <FormTextField
        control={control}
        name="address"
        rules={createLengthRules(t, { max: LIMITS.addressLength })}
        label={t('suggestion.address')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <Field label={t('suggestion.position')} hint={t('suggestion.positionHint')}>
        <PositionPicker value={{ lat: latField.value, lng: lngField.value }} onChange={movePin} />
      </Field>
    </>
  );
}
