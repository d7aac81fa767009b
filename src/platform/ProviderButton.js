import { GoogleSigninButton } from '@react-native-google-signin/google-signin';
import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from 'expo-apple-authentication';
import { StyleSheet } from 'react-native';
import { RADIUS } from '../utils/theme.js';

/** The provider's own button, which its brand rules require. */
export default function ProviderButton({ provider, label, isDark, onPress }) {
  if (provider === 'apple') {
    return (
      <AppleAuthenticationButton
        aria-label={label}
        buttonType={AppleAuthenticationButtonType.CONTINUE}
        buttonStyle={AppleAuthenticationButtonStyle[isDark ? 'WHITE' : 'BLACK']}
        cornerRadius={RADIUS.card}
        onPress={onPress}
        style={styles.button}
      />
    );
  }
  return (
    <GoogleSigninButton
      aria-label={label}
      size={GoogleSigninButton.Size.Wide}
      color={isDark ? 'dark' : 'light'}
      onPress={onPress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { width: '100%', height: 48 },
});
