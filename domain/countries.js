/** The covered countries by ISO 3166-1 code. To cover another, add its entry and import its data. */
export const COUNTRIES = {
  NL: { timeZone: 'Europe/Amsterdam' },
  BE: { timeZone: 'Europe/Brussels' },
  DE: { timeZone: 'Europe/Berlin' },
};

export const COUNTRY_TIME_ZONES = [
  ...new Set(Object.values(COUNTRIES).map((country) => country.timeZone)),
];
