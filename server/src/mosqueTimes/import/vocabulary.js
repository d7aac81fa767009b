import { foldLetters } from '../../../../domain/text.js';

// Spellings are compared after foldLetters, so accents, case and apostrophes need no entry.
const PRAYER_SPELLINGS = {
  fajr: `fajr fadjr fadjer fajar fajer fadschr fedjr fejr fecr fecir fagr subh sobh soubh sobeh subuh
    sabah ochtend ochtendgebed morgen morgengebet frühgebet فجر صبح`,
  sunrise: `sunrise shuruk shuruq shurooq shourouk shorouk shorouq shoroq shoeroeq shoeroek shoerouk
    shurouq chourouk chourouq chorouk chouruq churuq schuruk schuruq sjoeroek sjoeroeq güneş guenes
    zonsopgang zonsopkomst zonopkomst zonsop opkomst sonnenaufgang lever شروق`,
  dhuhr: `dhuhr duhr dhur duhur dhuhur dhohr dohr dhor dohor dhouhr douhr dhoehr doehr dohur thuhr
    zuhr zuhur zohr zohar zuhar zoehr öğle öğlen oegle middag middaggebed mittag mittagsgebet ظهر`,
  asr: `asr asar aser assr asser ikindi namiddag namiddaggebed nachmittag nachmittagsgebet عصر`,
  maghrib: `maghrib magrib maghreb magreb maghrieb magrieb maghrb akşam avond avondgebed abend
    abendgebet مغرب`,
  isha: `isha ishaa esha eshaa icha ichaa ischa ischaa isja isjaa isya ishae ichae yatsı nacht
    nachtgebed nachtgebet عشاء عشا`,
  jumuah: `jumuah jumua jumah juma jummah jumma jumuaa joumoua joumouaa djoumoua djumua djoemoea
    dschuma dschumua cuma vrijdaggebed freitagsgebet جمعة`,
};

// These stand for a prayer only in a table that has no column under the prayer's own name.
const SUBSTITUTE_SPELLINGS = {
  fajr: 'imsak imsaak dawn aube إمساك',
  dhuhr: 'noon midi',
  maghrib: 'sunset iftar zonsondergang sonnenuntergang coucher غروب إفطار',
};

const ROLE_SPELLINGS = {
  iqama: `iqama iqamah iqaama iqaamah iqamat ikama ikamah ikamet kamet cemaat jamaat jamaah jamah
    jamat jamaa congregation إقامة جماعة`,
  hijri: `hijri hijra hijrah hicri hidjri hidjra hidschri hidschra hégire hégirien islamic
    islamitisch islamitische islamisch islamisches هجري`,
  ramadan: 'ramadan ramadhan ramazan ramzan imsakiye رمضان إمساكية',
  year: 'year jaar jahr année yıl سنة',
  month: 'month maand monat mois ay شهر',
  date: 'date datum tarih miladi gregorian day dag tag jour gün تاريخ ميلادي يوم',
};

// The three Arabic locales name the months differently.
const LOCALES = ['en', 'en-GB', 'nl', 'de', 'fr', 'tr', 'ar-EG', 'ar-MA', 'ar-DZ', 'ar-SY'];
const EXTRA_MONTH_SPELLINGS = { 2: 'fév', 3: 'mrz maerz', 8: 'aoû' };
const ARABIC_ARTICLE = /^ال(?=..)/;
// Levantine month names of two words, such as كانون الثاني.
const TWO_WORD_MONTH = /(كانون|تشرين)\s+(?:ال)?/g;

/** Returns the folded words of `text`, without the Arabic article. */
export function listWords(text) {
  const words =
    foldLetters(text)
      .replace(TWO_WORD_MONTH, '$1')
      .match(/\p{L}+/gu) ?? [];
  return words.map((word) => word.replace(ARABIC_ARTICLE, ''));
}

function indexSpellings(spellingsByValue) {
  return new Map(
    Object.entries(spellingsByValue).flatMap(([value, spellings]) =>
      listWords(spellings).map((word) => [word, value]),
    ),
  );
}

function listCalendarNames(field, date) {
  const names = LOCALES.flatMap((locale) =>
    ['long', 'short'].map((width) =>
      date.toLocaleDateString(locale, { [field]: width, calendar: 'gregory', timeZone: 'UTC' }),
    ),
  );
  return listWords(names.join(' '));
}

const PRAYERS_BY_WORD = indexSpellings(PRAYER_SPELLINGS);
const SUBSTITUTES_BY_WORD = indexSpellings(SUBSTITUTE_SPELLINGS);
const ROLES_BY_WORD = indexSpellings(ROLE_SPELLINGS);

const MONTHS_BY_WORD = new Map(
  Array.from({ length: 12 }, (_value, index) => index + 1).flatMap((month) =>
    [
      ...listCalendarNames('month', new Date(Date.UTC(2024, month - 1))),
      ...listWords(EXTRA_MONTH_SPELLINGS[month] ?? ''),
    ].map((word) => [word, month]),
  ),
);

// 1 January 2024 was a Monday. Two-letter forms collide: 'di' is dinsdag and dimanche.
const WEEKDAY_WORDS = Array.from({ length: 7 }, (_value, index) => {
  const names = listCalendarNames('weekday', new Date(Date.UTC(2024, 0, index + 1)));
  return new Set(names.flatMap((name) => [name, name.slice(0, 2), name.slice(0, 3)]));
});

/** Returns `{ prayer, isSubstitute }` for a heading that names exactly one prayer, or null. */
export function findPrayer(text) {
  const words = listWords(text);
  for (const index of [PRAYERS_BY_WORD, SUBSTITUTES_BY_WORD]) {
    const prayers = new Set(words.map((word) => index.get(word)).filter(Boolean));
    if (prayers.size > 1) return null;
    // Beside İmsak, Sabah is the later hour of the prayer in some tables and dawn in others.
    const isSubstitute = index === SUBSTITUTES_BY_WORD || words.includes('sabah');
    if (prayers.size === 1) return { prayer: [...prayers][0], isSubstitute };
  }
  return null;
}

/** `role` is a key of ROLE_SPELLINGS. */
export function hasRoleWord(text, role) {
  return listWords(text).some((word) => ROLES_BY_WORD.get(word) === role);
}

/** Returns 1 to 12 for a word from listWords, or undefined. */
export function findMonth(word) {
  return MONTHS_BY_WORD.get(word);
}

/** Returns the weekdays, from 0 for Monday, that a word from listWords can mean. */
export function listWeekdayIndexes(word) {
  return WEEKDAY_WORDS.flatMap((words, index) => (words.has(word) ? [index] : []));
}
