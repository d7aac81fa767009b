import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../../../domain/limits.js';
import { parsePrice } from '../../../../domain/prices.js';
import FormTextField from '../../../components/FormTextField.js';
import { useFormat } from '../../../hooks/useFormat.js';
import { createLengthRules } from '../../../utils/fieldRules.js';
import ItemListFields from './ItemListFields.js';
import ListingEditor from './ListingEditor.js';
import { MENU_FORM } from './sectionForms.js';

const NEW_ITEM = { name: '', price: '', note: '' };

export default function EditMenuScreen({ route }) {
  const { t } = useTranslation();
  const { formatPrice } = useFormat();

  function describeItem({ name, price, note }) {
    const euros = parsePrice(price);
    return {
      title: name.trim(),
      subtitle: note.trim(),
      value: euros !== null && formatPrice(euros),
    };
  }

  function validatePrice(text) {
    return text.trim() === '' || parsePrice(text) !== null || t('owner.menu.invalidPrice');
  }

  function renderFields(control, name) {
    return (
      <>
        <FormTextField
          control={control}
          name={`${name}.name`}
          label={t('owner.menu.name')}
          rules={createLengthRules(t, { min: 1, max: LIMITS.menuItemNameLength })}
        />
        <FormTextField
          control={control}
          name={`${name}.price`}
          label={t('owner.menu.price')}
          rules={{ validate: validatePrice }}
          inputMode="decimal"
          isLeftToRight
        />
        <FormTextField
          control={control}
          name={`${name}.note`}
          label={t('owner.menu.note')}
          rules={createLengthRules(t, { max: LIMITS.menuItemNoteLength })}
        />
      </>
    );
  }

  return (
    <ListingEditor placeId={route.params.placeId} sectionForm={MENU_FORM}>
      {({ form }) => (
        <ItemListFields
          form={form}
          section="menu"
          icon="silverware-fork-knife"
          maximumCount={LIMITS.menuItemCount}
          isSortable
          newItem={NEW_ITEM}
          describeItem={describeItem}
          renderFields={(name) => renderFields(form.control, name)}
        />
      )}
    </ListingEditor>
  );
}
