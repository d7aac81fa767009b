import { COUNTRY_TIME_ZONES } from '../../../domain/countries.js';
import { parseSearchTerms } from '../../../domain/textSearch.js';
import { formatSearchQuery } from './searchKeys.js';

/** Returns `{ values, bind }`; `bind(value)` appends a query value and returns its placeholder. */
export function createQueryValues() {
  const values = [];
  return { values, bind: (value) => `$${values.push(value)}` };
}

/** Returns the SQL conditions for the search filters of openapi/places.yaml. */
export function buildFilterConditions(filters, { bind, lookUpLocalTime }) {
  const { category, language, openNow, hoursUnknown, bounds, q = '' } = filters;
  const conditions = [`status = 'active'`];

  if (category?.length === 1) conditions.push(`category = ${bind(category[0])}`);
  if (category?.length > 1) conditions.push(`category = ANY (${bind(category)})`);
  if (language) conditions.push(`languages @> ${bind([language])}`);
  if (hoursUnknown) conditions.push('hours IS NULL');
  if (bounds) {
    conditions.push(`lat BETWEEN ${bind(bounds.south)} AND ${bind(bounds.north)}`);
    conditions.push(`lng BETWEEN ${bind(bounds.west)} AND ${bind(bounds.east)}`);
  }
  if (openNow) {
    const branches = COUNTRY_TIME_ZONES.map(
      (timeZone) =>
        `WHEN ${bind(timeZone)} THEN ${bind(lookUpLocalTime(timeZone).minuteOfWeek)}::int`,
    );
    conditions.push(`open_minutes @> CASE time_zone ${branches.join(' ')} END`);
  }
  const terms = parseSearchTerms(q);
  if (terms.length > 0)
    conditions.push(`search_keys @@ ${bind(formatSearchQuery(terms))}::tsquery`);

  return conditions;
}
