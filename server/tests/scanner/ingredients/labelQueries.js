import { classifyIngredients } from '../../../src/scanner/ingredients/classifyIngredients.js';

export function listItemValues(text, field, options) {
  return classifyIngredients(text, options).items.map((item) => item[field]);
}

export function listConcernGroups(text, options) {
  return [...new Set(listItemValues(text, 'concernGroups', options).flat())].sort();
}
