import { useTranslation } from 'react-i18next';
import { countDaysBetween } from '../../../domain/calendarDate.js';
import Banner from '../../components/Banner.js';

/** What else the import does or leaves out, which needs no acknowledgement. */
export default function PreviewNotices({ preview, today }) {
  const { t } = useTranslation();
  const { days, replacedDayCount, ignoredHeadings } = preview;
  const lastDate = days.at(-1).date;
  const skippedDayCount = countDaysBetween(days[0].date, lastDate) + 1 - days.length;
  const notices = [
    replacedDayCount > 0 && t('mosqueTimes.preview.replaces', { total: replacedDayCount }),
    skippedDayCount > 0 && t('mosqueTimes.preview.gaps', { total: skippedDayCount }),
    ignoredHeadings.length > 0 &&
      t('mosqueTimes.preview.ignored', {
        headings: ignoredHeadings.join(t('mosqueTimes.listSeparator')),
      }),
  ].filter(Boolean);

  return (
    <>
      {lastDate < today && <Banner tone="warning" message={t('mosqueTimes.preview.past')} />}
      {notices.length > 0 && <Banner message={notices.join('\n')} />}
    </>
  );
}
