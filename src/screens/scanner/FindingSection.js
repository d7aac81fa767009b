import { StyleSheet } from 'react-native';
import Card from '../../components/Card.js';
import Section from '../../components/Section.js';
import { SPACING } from '../../utils/theme.js';
import IngredientRow from './IngredientRow.js';
import { VERDICT_STYLES } from './verdicts.js';

export default function FindingSection({ title, verdict, items }) {
  if (items.length === 0) return null;
  return (
    <Section title={title}>
      <Card
        role="group"
        aria-label={title}
        stripeColor={VERDICT_STYLES[verdict].stripeColor}
        style={styles.card}
      >
        {items.map((item, index) => (
          <IngredientRow key={index} item={item} verdict={verdict} />
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
});
