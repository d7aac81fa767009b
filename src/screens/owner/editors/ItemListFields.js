import { useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText.js';
import Button from '../../../components/Button.js';
import Column from '../../../components/Column.js';
import { useConfirmation } from '../../../components/DialogProvider.js';
import EmptyState from '../../../components/EmptyState.js';
import ItemCard from './ItemCard.js';

/**
 * Edits the form's `items` as cards, one of them open at a time. A card closes only when it is
 * valid, so every error is on screen. The texts are those of `owner.<section>`.
 *
 * @param {(item: object) => object} describeItem returns props for ExpandableCard
 * @param {(name: string) => object} renderFields `name` is the item's path, such as 'items.2'
 */
export default function ItemListFields({
  form,
  section,
  icon,
  maximumCount,
  isSortable = false,
  newItem,
  describeItem,
  renderFields,
}) {
  const { t } = useTranslation();
  const askConfirmation = useConfirmation();
  const { fields, append, remove, move } = useFieldArray({ control: form.control, name: 'items' });
  const [expandedIndex, setExpandedIndex] = useState(null);
  const addLabel = t(`owner.${section}.add`);

  async function validateExpandedItem() {
    return expandedIndex === null || form.trigger(`items.${expandedIndex}`, { shouldFocus: true });
  }

  async function toggleItem(index) {
    if (await validateExpandedItem()) setExpandedIndex(index === expandedIndex ? null : index);
  }

  async function addItem() {
    if (!(await validateExpandedItem())) return;
    append(newItem);
    setExpandedIndex(fields.length);
  }

  function moveItem(index, newIndex) {
    move(index, newIndex);
    setExpandedIndex(newIndex);
  }

  async function removeItem(index) {
    const { title } = describeItem(form.getValues(`items.${index}`));
    const isConfirmed =
      !title ||
      (await askConfirmation({
        title: t('owner.editor.removeTitle', { title }),
        message: t('owner.editor.removeMessage'),
        confirmLabel: t('owner.editor.remove'),
        isDestructive: true,
      }));
    if (!isConfirmed) return;
    remove(index);
    setExpandedIndex(null);
  }

  if (fields.length === 0) {
    return (
      <EmptyState
        icon={icon}
        title={t(`owner.${section}.emptyTitle`)}
        message={t(`owner.${section}.introduction`)}
        action={{ icon: 'plus', label: addLabel, onPress: addItem }}
      />
    );
  }

  return (
    <>
      <AppText color="textSecondary">{t(`owner.${section}.introduction`)}</AppText>
      <Column gap="sm">
        {fields.map((field, index) => (
          <ItemCard
            key={field.id}
            control={form.control}
            index={index}
            itemCount={fields.length}
            untitledLabel={t(`owner.${section}.untitled`)}
            describeItem={describeItem}
            isExpanded={index === expandedIndex}
            onToggle={() => toggleItem(index)}
            onMove={isSortable ? (newIndex) => moveItem(index, newIndex) : null}
            onRemove={() => removeItem(index)}
          >
            {index === expandedIndex && renderFields(`items.${index}`)}
          </ItemCard>
        ))}
      </Column>
      {fields.length < maximumCount ? (
        <Button variant="secondary" icon="plus" label={addLabel} onPress={addItem} />
      ) : (
        <AppText variant="secondary" color="textSecondary" isCentered>
          {t('owner.editor.limitReached', { max: maximumCount })}
        </AppText>
      )}
    </>
  );
}
