import { StyleSheet } from 'react-native';
import AppText from './AppText.js';

/** Text that a member wrote, which runs in the direction of its own script and not the app's. */
export default function MemberText({ style, ...props }) {
  return <AppText style={[styles.text, style]} {...props} />;
}

const styles = StyleSheet.create({
  text: { writingDirection: 'auto', alignSelf: 'flex-start', maxWidth: '100%' },
});
