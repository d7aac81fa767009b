import { StyleSheet } from 'react-native';
import Column from '../../../components/Column.js';
import Icon from '../../../components/Icon.js';
import ListCard from '../../../components/ListCard.js';
import ListRow from '../../../components/ListRow.js';
import { SPACING } from '../../../utils/theme.js';

/** A summary row that opens to show `children`. `rowProps` are those of ListRow. */
export default function ExpandableCard({ isExpanded, hasError, onToggle, children, ...rowProps }) {
  const idleStripeColor = isExpanded ? 'accent' : undefined;
  return (
    <ListCard stripeColor={hasError ? 'danger' : idleStripeColor}>
      <ListRow
        {...rowProps}
        aria-expanded={isExpanded}
        onPress={onToggle}
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textSecondary" />}
      />
      {isExpanded && (
        <Column gap="md" style={styles.content}>
          {children}
        </Column>
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: SPACING.md },
});
