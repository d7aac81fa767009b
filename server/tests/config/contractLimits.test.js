import { describe, expect, it } from 'vitest';
import { EMAIL_MAX_LENGTH } from '../../../domain/account.js';
import { CATEGORIES, FACILITIES } from '../../../domain/categories.js';
import { FLAG_REASONS, listReportReasons } from '../../../domain/community.js';
import { SPOKEN_LANGUAGES, UI_LANGUAGES } from '../../../domain/languages.js';
import { LIMITS } from '../../../domain/limits.js';
import { TIMETABLE_KINDS, TIMETABLE_LIMITS } from '../../../domain/mosqueTimes.js';
import { listClaimRoles } from '../../../domain/ownership.js';
import { MAXIMUM_PRICE } from '../../../domain/prices.js';
import { listOperations, listRequestFields } from '../support/contract.js';

// A name reads 'saveMenu body.menu.0.name'.
const fields = listOperations().flatMap((operation) =>
  listRequestFields(operation).map(({ path, schema }) => ({
    name: `${operation.operationId} ${path.join('.')}`,
    description: operation.description,
    ...schema,
  })),
);

function listFieldNames(predicate) {
  return fields.filter(predicate).map((field) => field.name);
}

/** Returns the distinct values of a schema keyword in the fields whose name matches. */
function listDistinctValues(namePattern, keyword) {
  const matches = fields.filter((field) => namePattern.test(field.name));
  return [...new Set(matches.map((field) => field[keyword]))];
}

describe('every request has a stated limit on', () => {
  it('each string', () => {
    const isBoundedPattern = (pattern = '') => /^\^.*\$$/.test(pattern) && !/[*+]|,}/.test(pattern);
    const isUnbounded = ({ type, format, pattern, maxLength, enum: values }) =>
      type === 'string' &&
      !(maxLength || values || isBoundedPattern(pattern)) &&
      !['uuid', 'date', 'binary'].includes(format);
    expect(listFieldNames(isUnbounded)).toEqual([]);
  });

  it('each array', () => {
    expect(listFieldNames(({ type, maxItems }) => type === 'array' && !maxItems)).toEqual([]);
  });

  it('the properties of each object', () => {
    const isOpen = (field) => field.type === 'object' && field.additionalProperties !== false;
    expect(listFieldNames(isOpen)).toEqual([]);
  });

  it('each upload', () => {
    const uploads = fields.filter(({ format }) => format === 'binary');
    const readBytes = ({ description }) => description?.match(/(\d+) MB/)?.[1] * 1024 * 1024;
    expect(Object.fromEntries(uploads.map((field) => [field.name, readBytes(field)]))).toEqual({
      'uploadMedia body.file': LIMITS.uploadBytes,
      'createScan body.file': LIMITS.uploadBytes,
      'previewTimetable body.file': TIMETABLE_LIMITS.fileBytes,
    });
  });
});

describe('the contract agrees with domain/', () => {
  it.each([
    [/ query\.q$/, 'maxLength', LIMITS.searchQueryLength],
    [/ body\.email$/, 'maxLength', EMAIL_MAX_LENGTH],
    [/ body\.displayName$/, 'minLength', LIMITS.displayNameLength.min],
    [/ body\.displayName$/, 'maxLength', LIMITS.displayNameLength.max],
    [/Review body\.text$/, 'minLength', LIMITS.reviewTextLength.min],
    [/Review body\.text$/, 'maxLength', LIMITS.reviewTextLength.max],
    [/ body\.photoKeys$/, 'maxItems', LIMITS.reviewPhotoCount],
    [/Reply body\.text$/, 'maxLength', LIMITS.replyLength],
    [/ body\.note$/, 'maxLength', LIMITS.noteLength],
    [/^(?!createReport|flag).* body\.reason$/, 'maxLength', LIMITS.noteLength],
    [/(Suggestion body|place| query)\.name(Ar)?$/, 'maxLength', LIMITS.placeNameLength],
    [/\.address$/, 'maxLength', LIMITS.addressLength],
    [/\.phone$/, 'maxLength', LIMITS.phoneLength],
    [/\.website$/, 'maxLength', LIMITS.websiteLength],
    [/\.hours\.\w+$/, 'maxItems', LIMITS.intervalsPerDay],
    [/\.title$/, 'maxLength', LIMITS.titleLength],
    [/\.announcements$/, 'maxItems', LIMITS.announcementCount],
    [/\.announcements\.0\.body$/, 'maxLength', LIMITS.announcementBodyLength],
    [/\.offers$/, 'maxItems', LIMITS.offerCount],
    [/\.menu$/, 'maxItems', LIMITS.menuItemCount],
    [/\.menu\.0\.name$/, 'maxLength', LIMITS.menuItemNameLength],
    [/\.menu\.0\.note$/, 'maxLength', LIMITS.menuItemNoteLength],
    [/\.price$/, 'maximum', MAXIMUM_PRICE],
    [/\.issuer$/, 'maxLength', LIMITS.certificateIssuerLength],
    [/\.jumuahTimes$/, 'maxItems', LIMITS.jumuahTimeCount],
    [/\.days$/, 'maxItems', TIMETABLE_LIMITS.dayCount],
    [/\.minutesAfter$/, 'maximum', TIMETABLE_LIMITS.iqamaMinutesAfter],
    [/\.ingredientsText$/, 'maxLength', LIMITS.ingredientsTextLength],
    [/^search.* query\.category$/, 'maxItems', CATEGORIES.length],
    [/\.facilities$/, 'maxItems', FACILITIES.length],
  ])('%s has %s %d', (namePattern, keyword, expectedValue) => {
    expect(listDistinctValues(namePattern, keyword)).toEqual([expectedValue]);
  });

  it.each([
    [/^(?!search).*\.category$|\.category\.0$/, CATEGORIES],
    [/\.facilities\.0$/, FACILITIES],
    [/\.locale$|Scan.*\.language$/, UI_LANGUAGES],
    [/^flag.*\.reason$/, FLAG_REASONS],
    [/^createReport body\.reason$/, CATEGORIES.flatMap(listReportReasons)],
    [/^createClaim body\.role$/, CATEGORIES.flatMap(listClaimRoles)],
    [/\.kind$/, TIMETABLE_KINDS],
  ])('%s allows the same values', (namePattern, expectedValues) => {
    const enums = listDistinctValues(namePattern, 'enum');
    expect(enums).not.toHaveLength(0);
    for (const values of enums) expect(new Set(values)).toEqual(new Set(expectedValues));
  });

  it('accepts all spoken languages at once', () => {
    const [pattern] = listDistinctValues(/\.languages\.0$/, 'pattern');
    const maximumCount = Math.min(...listDistinctValues(/\.languages$/, 'maxItems'));
    const acceptedLanguages = SPOKEN_LANGUAGES.filter((code) => new RegExp(pattern).test(code));
    expect(acceptedLanguages.slice(0, maximumCount)).toEqual(SPOKEN_LANGUAGES);
  });
});
