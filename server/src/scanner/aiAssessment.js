import { createHash } from 'node:crypto';
import { foldLetters } from '../../../domain/text.js';
import { INGREDIENT_ORIGINS } from './ingredientOrigins.js';
import { getVerdict } from './ingredients/reasons.js';

const MAX_NAMES_PER_CALL = 30;
const MAX_NAME_LENGTH = 100;
const RULING_PATTERN = /h[ae]lal|حلال/;

function toName({ ingredient }) {
  return ingredient.toLowerCase();
}

function hashName(name) {
  return createHash('sha256').update(name).digest('base64url');
}

function findCachedAssessments(database, names, { language, isOcrText }) {
  return database.queryRows(
    `SELECT name, origin, explanation
     FROM unnest($1::text[], $2::text[]) AS requested (name, name_hash)
     JOIN ingredient_assessments USING (name_hash)
     WHERE language = $3 AND is_ocr_text = $4`,
    [names, names.map(hashName), language, isOcrText],
  );
}

function cacheAssessments({ database, clock }, assessments, { language, isOcrText }) {
  const rows = assessments.map(({ name, ...answer }) => ({ name_hash: hashName(name), ...answer }));
  // The order keeps two concurrent inserts from deadlocking.
  return database.queryRows(
    `INSERT INTO ingredient_assessments (name_hash, language, is_ocr_text, origin, explanation, created_at)
     SELECT name_hash, $2, $3, origin, explanation, $4
     FROM json_populate_recordset(null::ingredient_assessments, $1) ORDER BY name_hash
     ON CONFLICT DO NOTHING`,
    [JSON.stringify(rows), language, isOcrText, clock.now()],
  );
}

async function loadAssessments(dependencies, names, options) {
  const cachedAssessments = await findCachedAssessments(dependencies.database, names, options);
  const cachedNames = new Set(cachedAssessments.map(({ name }) => name));
  const missingNames = names.filter((name) => !cachedNames.has(name)).slice(0, MAX_NAMES_PER_CALL);
  if (missingNames.length === 0) return cachedAssessments;

  const assessments = await dependencies.ingredientAssessor.assessIngredients(
    missingNames,
    options,
  );
  await cacheAssessments(dependencies, assessments, options);
  return [...cachedAssessments, ...assessments];
}

function applyAssessment(item, { origin, explanation }, { language, isOcrText }) {
  const { reasonCode, concernGroups = [] } = INGREDIENT_ORIGINS[origin];
  const verdict = getVerdict(reasonCode);
  // A model reads a harmless word into a garbled one, so for OCR text it can only raise a concern.
  if (verdict === 'unknown' || (verdict === 'ok' && isOcrText)) return item;
  const isRuling = RULING_PATTERN.test(foldLetters(explanation));
  return {
    ...item,
    verdict,
    reasonCode,
    concernGroups,
    isAiAssessed: true,
    explanations: isRuling ? {} : { [language]: explanation.trim() },
  };
}

/**
 * Returns `items` with the AI model's assessment of those that no rule decided.
 *
 * @param {{ language: string, isOcrText: boolean, signal: AbortSignal }} options
 */
export async function addAiAssessments(dependencies, items, options) {
  const isUndecided = (item) => !item.isRuleMatch && item.ingredient.length <= MAX_NAME_LENGTH;
  const names = [...new Set(items.filter(isUndecided).map(toName))];
  if (!dependencies.ingredientAssessor || names.length === 0) return items;

  const assessments = await loadAssessments(dependencies, names, options);
  const assessmentsByName = new Map(assessments.map((assessment) => [assessment.name, assessment]));
  return items.map((item) => {
    const assessment = isUndecided(item) && assessmentsByName.get(toName(item));
    return assessment ? applyAssessment(item, assessment, options) : item;
  });
}
