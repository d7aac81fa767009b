// A kind is a section name in the term files. It says what a term means to the parser and the
// classifier.

const PORK = ['pork'];
const MEAT = ['meat'];
const ALCOHOL = ['alcohol'];

/** Kinds that name a substance, with the result that they give unless the label qualifies them. */
export const SUBSTANCE_KINDS = {
  pig: { reasonCode: 'pork', concernGroups: PORK },
  usually_pork: { reasonCode: 'usually_pork', concernGroups: PORK },
  gelatin: { reasonCode: 'gelatin', concernGroups: ['gelatin'] },
  ethanol: { reasonCode: 'alcohol', concernGroups: ALCOHOL },
  wine: { reasonCode: 'alcohol', concernGroups: ALCOHOL },
  alcoholic_drink: { reasonCode: 'alcohol', concernGroups: ALCOHOL },
  carmine: { reasonCode: 'carmine', concernGroups: ['carmine'] },
  livestock: { reasonCode: 'meat', concernGroups: MEAT },
  laying_bird: { reasonCode: 'meat', concernGroups: MEAT },
  meat: { reasonCode: 'meat', concernGroups: MEAT },
  blood: { reasonCode: 'blood' },
  animal_fat: { reasonCode: 'animal_fat' },
  animal_part: { reasonCode: 'animal_derived' },
  animal_origin: { reasonCode: 'animal_derived' },
  rennet: { reasonCode: 'rennet' },
  possibly_animal: { reasonCode: 'possibly_animal' },
  wine_vinegar: { reasonCode: 'wine_vinegar' },
  insect: { reasonCode: 'insect' },

  near_miss: { reasonCode: 'possible_misspelling' },
  unrecognized: { reasonCode: 'not_recognized' },
  flavouring: { reasonCode: 'flavouring' },
  possible_alcohol: { reasonCode: 'possible_alcohol' },
  cheese: { reasonCode: 'cheese' },
  unspecified: { reasonCode: 'unspecified_source' },
  preparation: { reasonCode: 'unspecified_source' },
  dairy_animal: { reasonCode: 'unspecified_source' },
  cut: { reasonCode: 'unspecified_source' },
  nutrient: { reasonCode: 'unspecified_source' },
  additive_class: { reasonCode: 'unspecified_source' },
  form: { reasonCode: 'unspecified_source' },

  vinegar: { reasonCode: 'vinegar' },
  additive: { reasonCode: 'additive' },
  seafood: { reasonCode: 'seafood' },
  fish: { reasonCode: 'fish' },
  egg: { reasonCode: 'egg' },
  microbial: { reasonCode: 'microbial' },
  bee: { reasonCode: 'bee' },
  dairy: { reasonCode: 'dairy' },
  oil_crop: { reasonCode: 'plant' },
  plant: { reasonCode: 'plant' },
  mineral: { reasonCode: 'mineral' },
};

/** Animals other than pigs whose meat is a concern. */
export const SPECIES_KINDS = ['livestock', 'laying_bird'];

export const ALCOHOL_KINDS = ['ethanol', 'wine', 'alcoholic_drink'];

/** Kinds that can clear a concern in the same ingredient. */
export const QUALIFIER_KINDS = ['halal', 'non_animal', 'vegetarian', 'dealcoholized'];

export const COORDINATOR_KINDS = ['conjunction', 'alternative'];

/** Kinds that end one clause of an ingredient and start the next: "salt and pepper". */
export const CLAUSE_BOUNDARY_KINDS = [...COORDINATOR_KINDS, 'with', 'contains'];

export const NEGATION_KINDS = ['negation', 'negation_suffix', 'negation_verb'];

/** Every kind that a term may have. A word with several meanings prefers the earlier kind. */
export const KINDS = [
  ...Object.keys(SUBSTANCE_KINDS),
  ...QUALIFIER_KINDS,
  ...CLAUSE_BOUNDARY_KINDS,
  ...NEGATION_KINDS,
  'heading',
  'trace',
  'trace_suffix',
  'modal_verb',
  'end_of_list',
  'statement',
  'remark',
  'serving',
  'origin',
  'link',
  'filler',
  'modifier',
];
