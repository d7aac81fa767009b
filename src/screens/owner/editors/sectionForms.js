import { parsePrice } from '../../../../domain/prices.js';
import { formatDateRange } from '../../../utils/dateRange.js';
import { isolateLeftToRight, joinDetails } from '../../../utils/format.js';

/** @typedef {import('./ListingEditor.js').SectionForm} SectionForm */

/** @type {SectionForm} */
export const DETAILS_FORM = {
  section: 'details',
  fieldsByErrorCode: { invalid_phone: 'phone', invalid_website: 'website' },
  toValues: ({ phone, website, languages, facilities }) => ({
    phone: phone ?? '',
    website: website ?? '',
    languages,
    facilities,
  }),
  toEdit: (values) => ({
    ...values,
    phone: values.phone.trim() || null,
    website: values.website.trim() || null,
  }),
  describe: ({ phone, website, languages, facilities }, { t }) =>
    [
      { title: t('placeForm.phone'), subtitle: phone && isolateLeftToRight(phone) },
      { title: t('placeForm.website'), subtitle: website && isolateLeftToRight(website) },
      {
        title: t('placeForm.languages'),
        subtitle: joinDetails(languages.map((language) => t(`language.${language}`))),
      },
      {
        title: t('placeForm.facilities'),
        subtitle: joinDetails(facilities.map((facility) => t(`facility.${facility}`))),
      },
    ].filter((row) => row.subtitle),
};

/** Returns a price as it would be typed in the UI language: '12,50' in Dutch. */
export function formatTypedPrice(euros, formatNumber) {
  const decimalSeparator = formatNumber(0.5).replace(/\d/g, '');
  return euros.toFixed(2).replace('.', decimalSeparator);
}

/** @type {SectionForm} */
export const MENU_FORM = {
  section: 'menu',
  toValues: ({ menu }, { formatNumber }) => ({
    items: menu.map(({ name, price, note }) => ({
      name,
      price: price === null ? '' : formatTypedPrice(price, formatNumber),
      note: note ?? '',
    })),
  }),
  toEdit: ({ items }) => ({
    menu: items.map(({ name, price, note }) => ({
      name: name.trim(),
      price: parsePrice(price),
      note: note.trim() || null,
    })),
  }),
  describe: ({ menu }, { formatPrice }) =>
    menu.map(({ name, price, note }) => ({
      title: name,
      subtitle: joinDetails([price !== null && formatPrice(price), note]),
    })),
};

/** Offers and announcements differ in the API's names for their dates, and in having a body. */
function createDatedItemsForm(section, firstDateField, lastDateField) {
  const toItem = (record) => ({
    title: record.title,
    ...('body' in record && { body: record.body }),
    firstDate: record[firstDateField],
    lastDate: record[lastDateField],
  });
  const toRecord = (item) => ({
    title: item.title.trim(),
    body: item.body?.trim(),
    [firstDateField]: item.firstDate,
    [lastDateField]: item.lastDate,
  });
  return {
    section,
    toValues: (listing) => ({ items: listing[section].map(toItem) }),
    toEdit: ({ items }) => ({ [section]: items.map(toRecord) }),
    describe: (listing, { formatDate }) =>
      listing[section].map(toItem).map((item) => ({
        title: item.title,
        subtitle: joinDetails([formatDateRange(item, formatDate), item.body]),
      })),
  };
}

/** @type {SectionForm} */
export const OFFERS_FORM = createDatedItemsForm('offers', 'validFrom', 'validTo');

/** @type {SectionForm} */
export const ANNOUNCEMENTS_FORM = createDatedItemsForm('announcements', 'startsAt', 'expiresAt');

/** @type {SectionForm} */
export const CERTIFICATE_FORM = {
  section: 'certificate',
  fieldsByErrorCode: { certificate_date_passed: 'validUntil' },
  toValues: ({ certificates }) => ({
    issuer: certificates[0]?.issuer ?? '',
    validUntil: null,
    image: null,
  }),
  toEdit: (values) => ({ ...values, issuer: values.issuer.trim() }),
  describe: ({ certificates }, { t, formatDate }) =>
    certificates.map(({ issuer, validUntil }) => ({
      title: issuer,
      subtitle: t('owner.certificate.validUntilDate', { date: formatDate(validUntil) }),
    })),
};
