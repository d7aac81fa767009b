import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { LIMITS } from '../../domain/limits.js';
import { FONTS, RADIUS, SPACING } from '../utils/theme.js';
import Icon from './Icon.js';
import IconButton from './IconButton.js';
import Row from './Row.js';
import { useTheme } from './ThemeContext.js';

export default function SearchField({ label, value, onChangeText, ...inputProps }) {
  const { t } = useTranslation();
  const { colors, isDark, isRightToLeft } = useTheme();
  return (
    <Row style={[styles.field, { backgroundColor: colors.card }]}>
      <Icon name="magnify" color="textSecondary" />
      <TextInput
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        maxLength={LIMITS.searchQueryLength}
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={1.6}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        placeholderTextColor={colors.textSecondary}
        style={[styles.input, { color: colors.text, textAlign: isRightToLeft ? 'right' : 'left' }]}
        {...inputProps}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label={t('action.clear')}
          onPress={() => onChangeText('')}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { paddingStart: SPACING.md, paddingEnd: 2, borderRadius: RADIUS.card },
  input: { flex: 1, minWidth: 0, minHeight: 48, fontFamily: FONTS.regular, fontSize: 15 },
});
