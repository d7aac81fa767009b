// Each function here decides what one kind of noun means among its neighbours. It returns a reason
// code, NO_FINDING if the other nouns decide, or undefined for the kind's own result.
import { ALCOHOL_KINDS, SPECIES_KINDS } from './rules/kinds.js';

export const NO_FINDING = null;

const LAND_ANIMAL_KINDS = ['pig', 'animal_origin', 'dairy_animal', ...SPECIES_KINDS];
const SEA_ANIMAL_KINDS = ['fish', 'seafood'];
const VINEGAR_KINDS = ['vinegar', 'wine_vinegar'];
// A qualifier next to one of these may belong to it instead: "gelatin vegetable oil".
const FOOD_KINDS = ['plant', 'dairy', 'egg', 'bee', 'cheese', 'vinegar'];
const MAX_HEAD_DISTANCE = 3;

function hasAny({ kinds }, candidates) {
  return candidates.some((kind) => kinds.has(kind));
}

function isDescribedBy(noun, kinds) {
  return noun.dependentKinds.some((kind) => kinds.includes(kind));
}

function isFromSea(noun, entry) {
  return isDescribedBy(noun, SEA_ANIMAL_KINDS) && !hasAny(entry, LAND_ANIMAL_KINDS);
}

function isCalledHalal(clause) {
  return clause.kinds.has('halal') && !hasAny(clause, [...FOOD_KINDS, 'mineral']);
}

function isCalledNonAnimal(clause) {
  return (
    hasAny(clause, ['non_animal', 'vegetarian']) && !hasAny(clause, [...FOOD_KINDS, 'nutrient'])
  );
}

function refineMeat(clause) {
  if (clause.kinds.has('vegetarian')) return 'imitation';
  return isCalledHalal(clause) ? 'halal_claim' : undefined;
}

function refineSpecies(noun, clause) {
  if (noun.kind === 'laying_bird' && noun.head?.kind === 'egg') return NO_FINDING;
  // Arabic has one word for beef and cow.
  const isMilkSource = noun.kind === 'livestock' && noun.languages.includes('ar');
  if (isMilkSource && ['dairy', 'cheese'].includes(noun.head?.kind)) return NO_FINDING;
  if (['gelatin', 'rennet'].includes(noun.head?.kind)) return NO_FINDING;
  return refineMeat(clause);
}

function refineGenericMeat(noun, clause, entry) {
  if (entry.kinds.has('pig') || clause.kinds.has('usually_pork')) return NO_FINDING;
  if (isFromSea(noun, entry)) return NO_FINDING;
  if (entry.firstComponentKinds.some((kind) => LAND_ANIMAL_KINDS.includes(kind))) return NO_FINDING;
  return refineMeat(clause);
}

function refineUsuallyPork(noun, clause, entry) {
  if (entry.kinds.has('pig') || entry.firstComponentKinds.includes('pig')) return 'pork';
  if (isDescribedBy(noun, SPECIES_KINDS)) return NO_FINDING;
  if (entry.firstComponentKinds.some((kind) => SPECIES_KINDS.includes(kind))) return NO_FINDING;
  const isImitation =
    noun.head?.kind === 'flavouring' ||
    isDescribedBy(noun, SEA_ANIMAL_KINDS) ||
    isCalledNonAnimal(clause);
  return isImitation ? 'imitation' : refineMeat(clause);
}

function refineAnimalProduct(noun, clause, entry) {
  if (isFromSea(noun, entry)) return NO_FINDING;
  if (isCalledHalal(clause)) return 'halal_claim';
  const isFromCrop = noun.kind === 'possibly_animal' && noun.dependentKinds.includes('oil_crop');
  const isNonAnimal = isFromCrop || isCalledNonAnimal(clause);
  return isNonAnimal && !hasAny(entry, LAND_ANIMAL_KINDS) ? 'non_animal_source' : undefined;
}

/** Also finds the vinegar of "Branntwein- und Weinessig" and "vinaigre de vin et d'alcool". */
function describesVinegar(noun, clause, entry) {
  if (noun.isSuspended && VINEGAR_KINDS.includes(entry.nouns.at(-1).kind)) return true;
  const [first, second] = entry.nouns;
  const isCoordinatedSource = noun.isLinked && noun === clause.nouns[0] && noun === entry.nouns[2];
  if (isCoordinatedSource && VINEGAR_KINDS.includes(first.kind) && second.head === first)
    return true;

  let { head } = noun;
  for (let distance = 1; distance < MAX_HEAD_DISTANCE; distance += 1) {
    if (ALCOHOL_KINDS.includes(head?.kind)) head = head.head;
  }
  return VINEGAR_KINDS.includes(head?.kind);
}

function refineAlcohol(noun, clause, entry) {
  if (describesVinegar(noun, clause, entry)) {
    return noun.kind === 'wine' ? 'wine_vinegar' : NO_FINDING;
  }
  if (noun.kind === 'ethanol') return undefined;
  if (clause.kinds.has('dealcoholized')) return 'alcohol_free';
  return noun.head?.kind === 'flavouring' ? 'imitation' : undefined;
}

function refineComposite(_noun, _clause, entry) {
  return entry.hasComponents ? NO_FINDING : undefined;
}

function refineCheese(noun, clause, entry) {
  return clause.kinds.has('vegetarian') ? 'dairy' : refineComposite(noun, clause, entry);
}

function refineUnspecified(noun, clause, entry) {
  return isCalledNonAnimal(clause) ? 'non_animal_source' : refineComposite(noun, clause, entry);
}

/** "Powder" and "emulsifier" add nothing to a named substance. */
function refineForm(noun, _clause, entry) {
  // American labels put the class after the additive: "soy lecithin (an emulsifier)".
  if (noun.kind === 'additive_class' && entry.isOnlyChild) return NO_FINDING;
  if (entry.hasNamedSubstance || entry.firstComponentKinds.length > 0) return NO_FINDING;
  return entry.kinds.has('non_animal') ? 'plant' : undefined;
}

function refineNutrient(_noun, clause, entry) {
  const hasSource = hasAny(clause, [
    ...FOOD_KINDS,
    ...SEA_ANIMAL_KINDS,
    ...SPECIES_KINDS,
    'oil_crop',
    'microbial',
  ]);
  if (hasSource || entry.firstComponentKinds.length > 0) return NO_FINDING;
  return entry.kinds.has('non_animal') ? 'plant' : undefined;
}

function refineCut(noun, clause, entry) {
  return hasAny(clause, [...SEA_ANIMAL_KINDS, ...SPECIES_KINDS])
    ? NO_FINDING
    : refineComposite(noun, clause, entry);
}

function refineDairyAnimal(noun, _clause, entry) {
  if (['nutrient', 'cut', 'preparation'].includes(noun.head?.kind)) return undefined;
  return hasAny(entry, ['dairy', 'cheese', 'meat']) ? NO_FINDING : undefined;
}

const REFINERS = {
  livestock: refineSpecies,
  laying_bird: refineSpecies,
  meat: refineGenericMeat,
  usually_pork: refineUsuallyPork,
  gelatin: refineAnimalProduct,
  animal_fat: refineAnimalProduct,
  animal_part: refineAnimalProduct,
  rennet: refineAnimalProduct,
  possibly_animal: refineAnimalProduct,
  ethanol: refineAlcohol,
  wine: refineAlcohol,
  alcoholic_drink: refineAlcohol,
  preparation: refineComposite,
  cheese: refineCheese,
  unspecified: refineUnspecified,
  form: refineForm,
  additive_class: refineForm,
  nutrient: refineNutrient,
  cut: refineCut,
  dairy_animal: refineDairyAnimal,
};

export function refineNoun(noun, clause, entry) {
  return REFINERS[noun.kind]?.(noun, clause, entry);
}
