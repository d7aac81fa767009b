// Spellings that are frequent in one language and survive being read with another one's model.
// They only decide which model is tried next; Tesseract's confidence decides what is kept.
const CUES = {
  eng: /th|wh|ea[^u]|ing\b|ed\b|[^aeiou\s]y\b|\b(?:and|of|oil|with|may|salt|sugar|milk|acid|flour)\b/g,
  nld: /ij|aa|uu|oe[dklmnpst]|ë|tw|\bz[eo]|lie\b|stof\b|\b(?:van|het|een|en|met|kan|suiker|melk)\b/g,
  fra: /[éèêàôœ]|eau|que|ant\b|eur|oi[rstx]|\b(?:de|du|des|et|la|le|les|au|en|sel|lait|sucre|huile)\b/g,
  deu: /[äß]|sch|ung|ck|[lrt]z|ff|eh|ei[ms]|\bzu|\b(?:und|mit|von|aus|der|die|kann|wasser|milch)\b/g,
  tur: /[ışğ§]|l[ae]r[iı]?\b|[aeiu]y[aeiu]|[cs][iı]\b|\bya|eker|[ou]zu?\b|\b(?:ve|ile|su|s[uüi]+t|unu?)\b/g,
  ara: /\p{Script=Arabic}{3}/gu,
};

export const LANGUAGES = Object.keys(CUES);

/** Returns Tesseract's language codes, the likeliest for `text` first. */
export function rankLanguages(text) {
  const lowerCaseText = text.toLowerCase();
  const countCues = (language) => lowerCaseText.match(CUES[language])?.length ?? 0;
  return LANGUAGES.toSorted((first, second) => countCues(second) - countCues(first));
}
