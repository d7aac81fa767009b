import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Column from '../../components/Column.js';
import Icon from '../../components/Icon.js';
import ListCard from '../../components/ListCard.js';
import ListRow from '../../components/ListRow.js';
import { SPACING } from '../../utils/theme.js';
import IngredientRow from './IngredientRow.js';

export default function OkIngredients({ items, isInitiallyExpanded }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  if (items.length === 0) return null;
  return (
    <ListCard>
      <ListRow
        aria-expanded={isExpanded}
        leading={<Icon name="check-circle" color="success" />}
        title={t('scanner.result.okCount', { count: items.length })}
        subtitle={items.some((item) => item.isAiAssessed) ? t('scanner.result.includesAi') : null}
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textSecondary" />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <Column gap="md" style={styles.list}>
          {items.map((item, index) => (
            <IngredientRow key={index} item={item} verdict="ok" />
          ))}
        </Column>
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  list: { paddingVertical: SPACING.md },
});
