import { hasListingSection } from '../../../../domain/ownership.js';
import { evaluatePlaceOnDate } from '../../../../domain/placeOnDate.js';
import { getLocalTime } from '../../../../domain/timeZones.js';
import { isolateLeftToRight } from '../../../utils/format.js';
import { describeOpenStatus } from '../../../utils/openStatusText.js';
import { getCertificateState } from '../certificates/certificateState.js';

/**
 * Returns the rows of Manage place that apply to the listing's category, each
 * `{ section, route, icon, subtitle, isOwnerOnly }`.
 */
export function listListingRows(listing, { now, t }) {
  const today = getLocalTime(now, listing.timeZone).date;
  const currentListing = evaluatePlaceOnDate(listing, today);
  const [certificate] = listing.certificates;
  const describeDatedItems = (section) =>
    listing[section].length === 0
      ? t('owner.manage.noneYet')
      : t('owner.manage.showingNow', {
          current: currentListing[section].length,
          total: listing[section].length,
        });

  const rows = [
    {
      section: 'mosqueTimes',
      route: 'ManageMosqueTimes',
      icon: 'mosque',
      subtitle: t('owner.manage.mosqueTimesSummary'),
    },
    {
      section: 'announcements',
      route: 'EditAnnouncements',
      icon: 'bullhorn-outline',
      subtitle: describeDatedItems('announcements'),
    },
    {
      section: 'hours',
      route: 'EditHours',
      icon: 'clock-outline',
      subtitle: describeOpenStatus(listing, now, t).label,
    },
    {
      section: 'details',
      route: 'EditDetails',
      icon: 'card-account-phone-outline',
      subtitle: listing.phone
        ? isolateLeftToRight(listing.phone)
        : t('owner.manage.detailsSummary'),
    },
    {
      section: 'menu',
      route: 'EditMenu',
      icon: 'silverware-fork-knife',
      subtitle:
        listing.menu.length === 0
          ? t('owner.manage.noneYet')
          : t('owner.manage.menuItemCount', { count: listing.menu.length }),
    },
    {
      section: 'offers',
      route: 'EditOffers',
      icon: 'tag-outline',
      subtitle: describeDatedItems('offers'),
    },
    {
      section: 'reviews',
      route: 'ReviewInbox',
      icon: 'message-reply-text-outline',
      subtitle: t('owner.manage.reviewsSummary'),
      isOwnerOnly: true,
    },
    {
      section: 'certificate',
      route: 'ManageCertificate',
      icon: 'certificate-outline',
      subtitle: certificate
        ? t(`owner.certificateState.${getCertificateState(certificate, today)}`)
        : t('owner.manage.noneYet'),
      isOwnerOnly: true,
    },
  ];
  return rows.filter((row) => hasListingSection(listing.category, row.section));
}
