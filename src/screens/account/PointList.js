import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText.js';
import Card from '../../components/Card.js';
import Column from '../../components/Column.js';
import IconTile from '../../components/IconTile.js';
import Row from '../../components/Row.js';
import { SPACING } from '../../utils/theme.js';

/** A card of short statements. `points` are `{ icon, text }`. */
export default function PointList({ points, color, stripeColor }) {
  return (
    <Card stripeColor={stripeColor} style={styles.card}>
      {points.map(({ icon, text }) => (
        <Row key={icon} gap="md">
          <IconTile icon={icon} color={color} size={34} />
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
