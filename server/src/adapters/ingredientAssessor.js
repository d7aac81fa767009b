export function createIngredientAssessor() {
  return {};
}
