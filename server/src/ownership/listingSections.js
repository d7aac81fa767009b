import { findOverlappingWeekday } from '../../../domain/openingHours.js';
import { isValidPeriod } from '../../../domain/ownership.js';
import { isValidPrice } from '../../../domain/prices.js';
import { getLocalTime } from '../../../domain/timeZones.js';
import { assertPlaceOwner } from '../accounts/authorization.js';
import { createParameterError, ValidationError } from '../errors.js';
import { assertOwnUploads } from '../media/mediaAccess.js';
import { readLanguages, readPhone, readWebsite } from '../places/contactFields.js';
import {
  replaceAnnouncements,
  replaceMenu,
  replaceOffers,
  replacePendingCertificate,
} from './listingQueries.js';

function saveHours(_context, { hours }) {
  const weekday = hours && findOverlappingWeekday(hours);
  if (weekday) {
    throw new ValidationError('hours_overlap', `hours.${weekday} overlaps another interval`, {
      weekday,
    });
  }
  return { hours };
}

function saveDetails({ place }, { phone, website, languages, facilities }) {
  return {
    phone: readPhone(phone?.trim(), place.country),
    website: readWebsite(website?.trim()),
    languages: readLanguages(languages),
    facilities,
  };
}

async function saveMenu({ transaction, place }, { menu }) {
  const items = menu.map(({ name, price = null, note }, index) => {
    if (price !== null && !isValidPrice(price)) {
      throw createParameterError('menu', `item ${index} has a price with more than two decimals`);
    }
    return { name: name.trim(), price, note: note?.trim() || null };
  });
  await replaceMenu(transaction, place.id, items);
  return {};
}

async function saveOffers({ transaction, place }, { offers }) {
  const items = offers.map((offer, index) => {
    if (!isValidPeriod(offer.validFrom, offer.validTo)) {
      throw createParameterError('offers', `item ${index} has validTo before validFrom`);
    }
    return { ...offer, title: offer.title.trim() };
  });
  await replaceOffers(transaction, place.id, items);
  return {};
}

async function saveAnnouncements({ transaction, place }, { announcements }) {
  const items = announcements.map((announcement, index) => {
    if (!isValidPeriod(announcement.startsAt, announcement.expiresAt)) {
      throw createParameterError('announcements', `item ${index} has expiresAt before startsAt`);
    }
    return { ...announcement, title: announcement.title.trim(), body: announcement.body.trim() };
  });
  await replaceAnnouncements(transaction, place.id, items);
  return {};
}

async function saveCertificate(
  { transaction, place, user, now },
  { issuer, validUntil, imageKey },
) {
  assertPlaceOwner(user, place);
  const today = getLocalTime(now, place.timeZone).date;
  if (!isValidPeriod(today, validUntil)) {
    throw new ValidationError(
      'certificate_date_passed',
      `validUntil must be ${today} or later, received ${validUntil}`,
    );
  }
  const userId = user.id;
  await assertOwnUploads(transaction, { keys: [imageKey], userId, purpose: 'certificate' });
  await replacePendingCertificate(
    transaction,
    { placeId: place.id, userId, issuer: issuer.trim(), validUntil, imageKey },
    now,
  );
  return {};
}

/**
 * By section name: a function that checks the request body, writes the section's own rows and
 * returns the changes to the place's fields.
 */
export const SECTION_WRITERS = {
  hours: saveHours,
  details: saveDetails,
  menu: saveMenu,
  offers: saveOffers,
  announcements: saveAnnouncements,
  certificate: saveCertificate,
};
