import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { getLocalTime } from '../../domain/timeZones.js';
import { formatDate, formatNumber } from '../utils/format.js';
import { getDisplayName } from '../utils/placeNames.js';
import { useServices } from './useServices.js';

/** Returns formatters for the current language. */
export function useFormat() {
  const { t, i18n } = useTranslation();
  const { system } = useServices();
  const { language } = i18n;
  return useMemo(
    () => ({
      formatDate: (date, style) => formatDate(date, language, style),
      /** Formats the date of an ISO timestamp in the phone's time zone. */
      formatTimestamp: (timestamp, style) =>
        formatDate(getLocalTime(new Date(timestamp), system.getTimeZone()).date, language, style),
      formatNumber: (value) => formatNumber(value, language),
      formatRating: (rating) => formatNumber(rating, language, 'rating'),
      formatPrice: (euros) => formatNumber(euros, language, 'price'),
      formatName: (placeOrCity) => getDisplayName(placeOrCity, t, language),
      // Positions are rounded to about 100 m, so finer steps would be false precision.
      formatDistance: (meters) =>
        meters < 975
          ? t('unit.meters', { value: Math.max(50, Math.round(meters / 50) * 50) })
          : t('unit.kilometers', { value: formatNumber(meters / 1000, language) }),
    }),
    [language, system, t],
  );
}
