import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Field from '../../components/Field.js';
import PositionPicker from '../../components/PositionPicker.js';
import { useUserLocation } from '../../hooks/useUserLocation.js';

/** The map starts at the user's rough location, so the pin counts only once it has been placed. */
export default function PositionField({ control }) {
  const { t } = useTranslation();
  const userLocation = useUserLocation();
  const [initialPosition] = useState({ lat: userLocation.lat, lng: userLocation.lng });
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({
    control,
    name: 'position',
    rules: { required: t('suggestion.positionRequired') },
  });
  return (
    <Field
      label={t('suggestion.position')}
      hint={t('suggestion.positionHint')}
      error={error?.message}
    >
      <PositionPicker value={value ?? initialPosition} onChange={onChange} />
    </Field>
  );
}
