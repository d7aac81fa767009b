import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText.js';
import Column from '../../components/Column.js';
import Icon from '../../components/Icon.js';
import IconButton from '../../components/IconButton.js';
import { useTheme } from '../../components/ThemeContext.js';
import Touchable from '../../components/Touchable.js';
import { useClockValue } from '../../hooks/useClockValue.js';
import { joinDetails } from '../../utils/format.js';
import { RADIUS, SPACING, TOUCH_TARGET } from '../../utils/theme.js';
import { describeOffset } from './describeOffset.js';
import { TIME_ICONS } from './timeIcons.js';
import { usePrayerFormat } from './usePrayerFormat.js';

/** One time of the day. `reminder` is `{ isOn, offsetMin, isDisabled, onToggle, onEdit }`, if it can have one. */
export default function PrayerRow({ name, time, note, isNext = false, reminder }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatTime } = usePrayerFormat();
  const isPast = useClockValue((now) => time <= now);
  const title = t(`prayerName.${name}`);
  const subtitle = joinDetails([note, reminder?.isOn && describeOffset(reminder.offsetMin, t)]);
  const selectColor = (color) => (isNext ? 'onAccent' : color);
  const textColor = selectColor(isPast ? 'textSecondary' : 'text');
  const Container = reminder ? Touchable : View;

  return (
    <View style={[styles.row, isNext && { backgroundColor: colors.accent }]}>
      <Container
        accessible
        aria-label={joinDetails([title, subtitle, formatTime(time), isNext && t('prayer.next')])}
        {...(reminder ? { onPress: reminder.onEdit } : { role: 'group' })}
        style={styles.details}
      >
        <Icon name={TIME_ICONS[name]} color={textColor} />
        <Column isFlexible>
          <AppText
            variant="label"
            weight={isNext ? 'bold' : 'medium'}
            color={textColor}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="badge" weight="regular" color={selectColor('textSecondary')}>
              {subtitle}
            </AppText>
          ) : null}
        </Column>
        <AppText variant="section" weight={isPast ? 'regular' : 'bold'} color={textColor}>
          {formatTime(time)}
        </AppText>
      </Container>
      {reminder ? (
        <IconButton
          role="switch"
          aria-checked={reminder.isOn}
          icon={reminder.isOn ? 'bell-ring' : 'bell-off-outline'}
          color={selectColor(reminder.isOn ? 'primary' : 'textSecondary')}
          label={t('reminder.forPrayer', { prayer: title })}
          isDisabled={reminder.isDisabled}
          onPress={reminder.onToggle}
        />
      ) : (
        <View style={styles.spacer} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingEnd: SPACING.xs,
    borderRadius: RADIUS.chip,
  },
  details: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 54,
    paddingVertical: SPACING.xs,
    paddingStart: SPACING.md,
    paddingEnd: SPACING.xs,
  },
  spacer: { width: TOUCH_TARGET },
});
