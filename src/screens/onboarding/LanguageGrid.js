import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { UI_LANGUAGES } from '../../../domain/languages.js';
import AppText from '../../components/AppText.js';
import Icon from '../../components/Icon.js';
import Row from '../../components/Row.js';
import { useTheme } from '../../components/ThemeContext.js';
import Touchable from '../../components/Touchable.js';
import { updateSettings } from '../../stores/settingsStore.js';
import { LANGUAGE_NAMES } from '../../utils/languageNames.js';
import { RADIUS, SPACING } from '../../utils/theme.js';

export default function LanguageGrid() {
  const { t, i18n } = useTranslation();
  const { colors } = useTheme();
  return (
    <Row isWrapping role="radiogroup" aria-label={t('onboarding.chooseLanguage')}>
      {UI_LANGUAGES.map((language) => {
        const isSelected = language === i18n.language;
        return (
          <Touchable
            key={language}
            role="radio"
            aria-checked={isSelected}
            onPress={() => updateSettings({ language })}
            style={[
              styles.option,
              {
                backgroundColor: colors.card,
                borderColor: isSelected ? colors.primary : colors.border,
              },
            ]}
          >
            <AppText variant="label" color={isSelected ? 'primary' : 'text'} style={styles.name}>
              {LANGUAGE_NAMES[language]}
            </AppText>
            <Icon
              name={isSelected ? 'check-circle' : 'circle-outline'}
              size={20}
              color={isSelected ? 'primary' : 'outline'}
            />
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  option: {
    flexBasis: '40%',
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 52,
    paddingHorizontal: SPACING.md,
    borderWidth: 2,
    borderRadius: RADIUS.card,
  },
  name: { flex: 1 },
});
