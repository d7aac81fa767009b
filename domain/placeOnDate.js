import { getHalalStatus } from './halalStatus.js';

/** Returns a place's details as they stand on the calendar date `today` in its time zone. */
export function evaluatePlaceOnDate(place, today) {
  const halalStatus = getHalalStatus(place, today);
  return {
    ...place,
    halalStatus,
    certificate: halalStatus === 'certified' ? place.certificate : null,
    offers: place.offers.filter((offer) => offer.validFrom <= today && today <= offer.validTo),
    announcements: place.announcements.filter(
      (announcement) => announcement.startsAt <= today && today <= announcement.expiresAt,
    ),
  };
}
