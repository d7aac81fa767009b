import { Children, Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../utils/theme.js';
import Card from './Card.js';
import Divider from './Divider.js';

/** A card of ListRow children with a divider between them. */
export default function ListCard({ children, style, ...props }) {
  return (
    <Card style={[styles.card, style]} {...props}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.xs, gap: 0 },
});
