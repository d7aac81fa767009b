import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText.js';
import { useClockValue } from '../../hooks/useClockValue.js';

const MILLISECONDS_PER_MINUTE = 60_000;

function describeCountdown(minuteCount, t) {
  const [hours, minutes] = [Math.floor(minuteCount / 60), minuteCount % 60];
  if (hours === 0) return t('countdown.minutes', { count: minutes });
  if (minutes === 0) return t('countdown.hours', { count: hours });
  return t('countdown.hoursAndMinutes', { hours, minutes });
}

/** The time left until `time`, after the optional `subject`: "Asr in 52 min". It ticks on its own. */
export default function Countdown({ time, subject, ...textProps }) {
  const { t } = useTranslation();
  const minuteCount = useClockValue((now) =>
    Math.max(0, Math.ceil((time - now) / MILLISECONDS_PER_MINUTE)),
  );
  const countdown = describeCountdown(minuteCount, t);
  return (
    <AppText {...textProps}>
      {subject ? t('countdown.withSubject', { subject, countdown }) : countdown}
    </AppText>
  );
}
