import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../../../components/Button.js';
import IconButton from '../../../components/IconButton.js';
import Row from '../../../components/Row.js';
import ExpandableCard from './ExpandableCard.js';

/** One item of ItemListFields. Its summary follows what is typed. */
export default function ItemCard({
  control,
  index,
  itemCount,
  untitledLabel,
  describeItem,
  isExpanded,
  onToggle,
  onMove,
  onRemove,
  children,
}) {
  const { t } = useTranslation();
  const item = useWatch({ control, name: `items.${index}` });
  // The form drops a removed item's values one render before the field array drops its card.
  if (!item) return null;

  const { title, ...summary } = describeItem(item);
  return (
    <ExpandableCard
      {...summary}
      title={title || untitledLabel}
      isExpanded={isExpanded}
      onToggle={onToggle}
    >
      {children}
      <Row gap="xs">
        <IconButton
          icon="trash-can-outline"
          color="danger"
          label={t('owner.editor.remove')}
          onPress={onRemove}
        />
        {onMove && (
          <>
            <IconButton
              icon="arrow-up"
              label={t('owner.editor.moveUp')}
              isDisabled={index === 0}
              onPress={() => onMove(index - 1)}
            />
            <IconButton
              icon="arrow-down"
              label={t('owner.editor.moveDown')}
              isDisabled={index === itemCount - 1}
              onPress={() => onMove(index + 1)}
            />
          </>
        )}
        <Button
          variant="secondary"
          label={t('action.done')}
          onPress={onToggle}
          style={styles.doneButton}
        />
      </Row>
    </ExpandableCard>
  );
}

const styles = StyleSheet.create({
  doneButton: { flexShrink: 1, minWidth: 88, marginStart: 'auto' },
});
