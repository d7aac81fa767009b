import { useTranslation } from 'react-i18next';
import { getLocalTime } from '../../../domain/timeZones.js';
import { usePrayerSettings } from '../../hooks/usePrayerSettings.js';
import { useUserLocation } from '../../hooks/useUserLocation.js';
import { getHijriDate } from '../../utils/hijriDate.js';

/** Returns formatters for the time zone of the user's location and the user's Hijri correction. */
export function usePrayerFormat() {
  const { t } = useTranslation();
  const { timeZone } = useUserLocation();
  const { hijriCorrection } = usePrayerSettings();
  return {
    formatTime: (time) => getLocalTime(time, timeZone).time,
    /** Sunrise has a name too long for a column in some languages. */
    formatColumnName: (name) =>
      name === 'sunrise' ? t('prayer.sunriseShort') : t(`prayerName.${name}`),
    /** `style` is 'date' or 'dayMonth'. */
    formatHijriDate(date, style = 'date') {
      const { year, month, day } = getHijriDate(date, hijriCorrection);
      return t(`hijri.${style}`, { day, month: t(`hijri.month.${month}`), year });
    },
  };
}
