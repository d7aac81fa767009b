import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText.js';
import Column from '../../components/Column.js';
import HeaderCard from '../../components/HeaderCard.js';
import Icon from '../../components/Icon.js';
import Row from '../../components/Row.js';
import { useTheme } from '../../components/ThemeContext.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { RADIUS, SPACING } from '../../utils/theme.js';
import QiblaDial from './QiblaDial.js';
import { useQiblaCompass } from './useQiblaCompass.js';

function describeStatus({ reading, isStarting }, t) {
  if (!reading) {
    return isStarting
      ? { icon: 'compass-outline', label: t('qibla.starting') }
      : { icon: 'compass-off-outline', label: t('qibla.noCompass') };
  }
  if (reading.isAligned) return { icon: 'check-circle', label: t('qibla.aligned') };
  const degrees = Math.round(Math.abs(reading.turn));
  return reading.turn > 0
    ? { icon: 'rotate-right', label: t('qibla.turnRight', { degrees }) }
    : { icon: 'rotate-left', label: t('qibla.turnLeft', { degrees }) };
}

function describeHint({ reading, isStarting }, bearing, t) {
  if (!reading && !isStarting) {
    return {
      icon: 'information-outline',
      message: t('qibla.staticHint', { degrees: Math.round(bearing) }),
    };
  }
  return reading?.isAccurate === false
    ? { icon: 'infinity', color: 'sun', message: t('qibla.calibrationHint') }
    : { icon: 'cellphone', message: t('qibla.holdHint') };
}

/** The dial with what to do next: turn, calibrate, or use the bearing without a compass. */
export default function QiblaCompass({ bearing }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const compassState = useQiblaCompass(bearing);
  const isAligned = compassState.reading?.isAligned;
  const status = describeStatus(compassState, t);
  const hint = describeHint(compassState, bearing, t);
  const statusColor = isAligned ? 'onAccent' : 'onHeader';
  useAnnouncement(isAligned ? status.label : null);

  return (
    <Column gap="lg">
      <QiblaDial bearing={bearing} reading={compassState.reading} />
      <Row
        style={[styles.status, { backgroundColor: isAligned ? colors.accent : colors.headerCard }]}
      >
        <Icon name={status.icon} size={20} color={statusColor} />
        <AppText variant="label" color={statusColor} style={styles.text}>
          {status.label}
        </AppText>
      </Row>
      <HeaderCard style={styles.hint}>
        <Icon name={hint.icon} size={26} color={hint.color ?? 'onHeader'} />
        <AppText variant="secondary" color="onHeader" style={styles.text}>
          {hint.message}
        </AppText>
      </HeaderCard>
    </Column>
  );
}

const styles = StyleSheet.create({
  status: {
    alignSelf: 'center',
    maxWidth: '100%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
    borderRadius: RADIUS.round,
  },
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  text: { flexShrink: 1 },
});
