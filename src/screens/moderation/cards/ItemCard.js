import { StyleSheet } from 'react-native';
import Card from '../../../components/Card.js';
import Column from '../../../components/Column.js';
import Divider from '../../../components/Divider.js';
import { SPACING } from '../../../utils/theme.js';

/** The frame of a queue item. `heading` is a ListRow that names what the item is about. */
export default function ItemCard({ heading, stripeColor, children }) {
  return (
    <Card stripeColor={stripeColor} style={styles.card}>
      {heading && (
        <Column gap="xs" style={styles.heading}>
          {heading}
          <Divider />
        </Column>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  heading: { marginTop: -SPACING.sm },
});
