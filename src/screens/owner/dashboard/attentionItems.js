import { getLocalTime } from '../../../../domain/timeZones.js';

/** Returns what needs the owner's attention, each `{ route, params, icon, color, title }`. */
export function listAttentionItems(place, { now, t, formatDate }) {
  const today = getLocalTime(now, place.timeZone).date;
  const { unansweredReviewCount, certificateEndsOn, isCertificateRejected, timetableEndsOn } =
    place.attention;
  const describeEnd = (date, upcomingKey, passedKey) => ({
    color: date < today ? 'danger' : 'warning',
    title: t(date < today ? passedKey : upcomingKey, { date: formatDate(date, 'short') }),
  });

  return [
    isCertificateRejected && {
      route: 'ManageCertificate',
      icon: 'close-octagon-outline',
      color: 'danger',
      title: t('owner.attention.certificateRejected'),
    },
    certificateEndsOn && {
      route: 'ManageCertificate',
      icon: 'certificate-outline',
      ...describeEnd(
        certificateEndsOn,
        'owner.attention.certificateExpires',
        'owner.attention.certificateExpired',
      ),
    },
    timetableEndsOn && {
      route: 'ManageMosqueTimes',
      icon: 'calendar-alert-outline',
      ...describeEnd(
        timetableEndsOn,
        'owner.attention.timetableEnds',
        'owner.attention.timetableEnded',
      ),
    },
    unansweredReviewCount > 0 && {
      route: 'ReviewInbox',
      params: { unanswered: true },
      icon: 'message-reply-text-outline',
      color: 'info',
      title: t('owner.attention.unansweredReviews', { count: unansweredReviewCount }),
    },
  ].filter(Boolean);
}
