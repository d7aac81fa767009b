import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText.js';
import Row from '../../components/Row.js';
import Section from '../../components/Section.js';
import { useTheme } from '../../components/ThemeContext.js';
import Touchable from '../../components/Touchable.js';
import { RADIUS, TOUCH_TARGET } from '../../utils/theme.js';

/** A titled single choice among short `options`, each `{ value, label }`, three to a row. */
export default function OptionGrid({ title, options, value, onChange }) {
  const { colors } = useTheme();
  return (
    <Section title={title}>
      <Row isWrapping role="radiogroup" aria-label={title}>
        {options.map((option) => {
          const isSelected = option.value === value;
          const surface = isSelected
            ? { backgroundColor: colors.accent, borderColor: colors.accent }
            : { backgroundColor: colors.card, borderColor: colors.border };
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              style={[styles.option, surface]}
            >
              <AppText
                variant="secondary"
                weight={isSelected ? 'bold' : 'medium'}
                color={isSelected ? 'onAccent' : 'text'}
                maxFontSizeMultiplier={1.3}
                isCentered
              >
                {option.label}
              </AppText>
            </Touchable>
          );
        })}
      </Row>
    </Section>
  );
}

const styles = StyleSheet.create({
  option: {
    flexBasis: '30%',
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: TOUCH_TARGET,
    borderWidth: 1,
    borderRadius: RADIUS.chip,
  },
});
