import { StyleSheet } from 'react-native';
import { SPACING } from '../utils/theme.js';
import AppText from './AppText.js';
import Card from './Card.js';
import Column from './Column.js';
import IconTile from './IconTile.js';
import Row from './Row.js';

/** A card of short statements. `points` are `{ icon, text }`. */
export default function PointList({ points, color, stripeColor }) {
  return (
    <Card stripeColor={stripeColor} style={styles.card}>
      {points.map(({ icon, text }) => (
        <Row key={icon} gap="md">
          <IconTile icon={icon} color={color} size={36} />
          <Column isFlexible>
            <AppText variant="secondary">{text}</AppText>
          </Column>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
});
