import { StyleSheet } from 'react-native';
import AppText from './AppText.js';
import Button from './Button.js';
import Column from './Column.js';
import Row from './Row.js';

/** A titled block. `action` is `{ label, onPress }`; `trailing` is any element, such as a Badge. */
export default function Section({ title, action, trailing, children }) {
  return (
    <Column gap="sm">
      <Row isSpread isWrapping style={styles.heading}>
        <AppText role="heading" variant="section" style={styles.title}>
          {title}
        </AppText>
        {trailing}
        {action && (
          <Button
            variant="text"
            label={action.label}
            onPress={action.onPress}
            style={styles.action}
          />
        )}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { rowGap: 2 },
  title: { flexShrink: 1 },
  action: { marginVertical: -8 },
});
