import AppText from '../../components/AppText.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useToday } from '../../hooks/useToday.js';
import { useUserLocation } from '../../hooks/useUserLocation.js';
import { joinDetails } from '../../utils/format.js';
import { usePrayerFormat } from './usePrayerFormat.js';

export default function HomeDateLine() {
  const { formatDate } = useFormat();
  const { formatHijriDate } = usePrayerFormat();
  const today = useToday(useUserLocation().timeZone);
  return (
    <AppText variant="secondary" color="onHeaderSecondary" maxFontSizeMultiplier={1.4}>
      {joinDetails([formatDate(today, 'weekdayDayMonth'), formatHijriDate(today)])}
    </AppText>
  );
}
