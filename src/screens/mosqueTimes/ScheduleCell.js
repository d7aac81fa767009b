import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText.js';

/** A column of the day's table, aligned to its end edge. */
export default function ScheduleCell({ text, ...textProps }) {
  return (
    <View style={styles.cell}>
      <AppText maxFontSizeMultiplier={1.3} {...textProps}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { width: 72, alignItems: 'flex-end' },
});
