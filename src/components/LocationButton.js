import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING, TOUCH_TARGET } from '../utils/theme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Row from './Row.js';
import Touchable from './Touchable.js';

/** The city name in a Header, which opens the city picker. Children go below the name. */
export default function LocationButton({ name, onPress, children }) {
  const { t } = useTranslation();
  return (
    <Touchable
      accessibilityHint={t('cityPicker.hint')}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Row style={styles.row}>
        <Icon name="map-marker" size={20} color="onHeader" />
        <AppText
          variant="subtitle"
          color="onHeader"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={styles.name}
        >
          {name}
        </AppText>
        <Icon name="chevron-down" size={20} color="onHeader" />
      </Row>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  row: { gap: SPACING.xs },
  name: { flexShrink: 1 },
});
