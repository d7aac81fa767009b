/**
 * The origins among which the AI model chooses. The reason code gives the verdict, and the text for
 * a language in which the model wrote no explanation.
 */
export const INGREDIENT_ORIGINS = {
  pork: { reasonCode: 'pork', concernGroups: ['pork'] },
  alcohol: { reasonCode: 'alcohol', concernGroups: ['alcohol'] },
  gelatin: { reasonCode: 'gelatin', concernGroups: ['gelatin'] },
  carmine: { reasonCode: 'carmine', concernGroups: ['carmine'] },
  meat: { reasonCode: 'meat', concernGroups: ['meat'] },
  insect: { reasonCode: 'insect' },
  other_animal: { reasonCode: 'animal_derived' },
  plant_or_animal: { reasonCode: 'possibly_animal' },
  plant: { reasonCode: 'plant' },
  mineral: { reasonCode: 'mineral' },
  microbial: { reasonCode: 'microbial' },
  synthetic: { reasonCode: 'additive' },
  milk: { reasonCode: 'dairy' },
  egg: { reasonCode: 'egg' },
  fish: { reasonCode: 'fish' },
  unknown: { reasonCode: 'not_recognized' },
};
