// Each function here decides what one kind of noun means among its neighbours. It returns a reason
// code, NO_FINDING if the other nouns decide, or undefined for the kind's own result.

export const NO_FINDING = null;

const SPECIES = ['livestock', 'laying_bird'];
const LAND_ANIMALS = ['pig', 'animal_origin', 'dairy_animal', ...SPECIES];
const SEA_ANIMALS = ['fish', 'seafood'];
const ALCOHOLS = ['ethanol', 'wine', 'alcoholic_drink'];
const VINEGARS = ['vinegar', 'wine_vinegar'];
// A qualifier next to one of these may belong to it instead: "gelatin vegetable oil".
const FOODS = ['plant', 'dairy', 'egg', 'bee', 'cheese', 'vinegar'];
const MAX_HEAD_DISTANCE = 3;

function hasAny({ kinds }, candidates) {
  return candidates.some((kind) => kinds.has(kind));
}

function isDescribedBy(noun, kinds) {
  return noun.dependentKinds.some((kind) => kinds.includes(kind));
}

function isFromSea(noun, entry) {
  return isDescribedBy(noun, SEA_ANIMALS) && !hasAny(entry, LAND_ANIMALS);
}

function isCalledHalal(clause) {
  return clause.kinds.has('halal') && !hasAny(clause, [...FOODS, 'mineral']);
}

function isCalledNonAnimal(clause) {
  return hasAny(clause, ['non_animal', 'vegetarian']) && !hasAny(clause, [...FOODS, 'nutrient']);
}

function refineMeat(clause) {
  if (clause.kinds.has('vegetarian') && !hasAny(clause, FOODS)) return 'imitation';
  return isCalledHalal(clause) ? 'halal_claim' : undefined;
}

function refineSpecies(noun, clause) {
  if (noun.kind === 'laying_bird' && noun.head?.kind === 'egg') return NO_FINDING;
  if (['gelatin', 'rennet'].includes(noun.head?.kind)) return NO_FINDING;
  return refineMeat(clause);
}

function refineGenericMeat(noun, clause, entry) {
  if (hasAny(clause, ['pig', 'usually_pork']) || isFromSea(noun, entry)) return NO_FINDING;
  if (entry.firstComponentKinds.some((kind) => LAND_ANIMALS.includes(kind))) return NO_FINDING;
  return refineMeat(clause);
}

function refineUsuallyPork(noun, clause, entry) {
  if (entry.kinds.has('pig') || entry.firstComponentKinds.includes('pig')) return 'pork';
  if (isDescribedBy(noun, SPECIES)) return NO_FINDING;
  if (entry.firstComponentKinds.some((kind) => SPECIES.includes(kind))) return NO_FINDING;
  const isImitation =
    noun.head?.kind === 'flavouring' ||
    isDescribedBy(noun, SEA_ANIMALS) ||
    isCalledNonAnimal(clause);
  return isImitation ? 'imitation' : refineMeat(clause);
}

function refineAnimalProduct(noun, clause, entry) {
  if (isFromSea(noun, entry)) return NO_FINDING;
  if (isCalledHalal(clause)) return 'halal_claim';
  const isFromCrop = noun.kind === 'possibly_animal' && noun.dependentKinds.includes('oil_crop');
  const isNonAnimal = isFromCrop || isCalledNonAnimal(clause);
  return isNonAnimal && !hasAny(entry, LAND_ANIMALS) ? 'non_animal_source' : undefined;
}

/** Also finds the vinegar of "Branntwein- und Weinessig" and "vinaigre de vin et d'alcool". */
function describesVinegar(noun, clause, entry) {
  if (noun.isSuspended && VINEGARS.includes(entry.nouns.at(-1).kind)) return true;
  const [first, second] = entry.nouns;
  const isCoordinatedSource = noun.isLinked && noun === clause.nouns[0] && noun === entry.nouns[2];
  if (isCoordinatedSource && VINEGARS.includes(first.kind) && second.head === first) return true;

  let { head } = noun;
  for (let distance = 1; distance < MAX_HEAD_DISTANCE; distance += 1) {
    if (ALCOHOLS.includes(head?.kind)) head = head.head;
  }
  return VINEGARS.includes(head?.kind);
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

function refineUnspecified(noun, clause, entry) {
  return isCalledNonAnimal(clause) ? 'non_animal_source' : refineComposite(noun, clause, entry);
}

/** "Powder" and "emulsifier" add nothing to a named substance. */
function refineForm(_noun, _clause, entry) {
  if (entry.hasNamedSubstance || entry.firstComponentKinds.length > 0) return NO_FINDING;
  return entry.kinds.has('non_animal') ? 'plant' : undefined;
}

function refineNutrient(_noun, clause, entry) {
  const hasSource = hasAny(clause, [...FOODS, ...SEA_ANIMALS, ...SPECIES, 'oil_crop', 'microbial']);
  if (hasSource || entry.firstComponentKinds.length > 0) return NO_FINDING;
  return entry.kinds.has('non_animal') ? 'plant' : undefined;
}

function refineCut(noun, clause, entry) {
  return hasAny(clause, [...SEA_ANIMALS, ...SPECIES])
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
  cheese: refineComposite,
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
