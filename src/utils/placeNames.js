/** Returns the name to show for a place or city: Arabic where known, the category if unnamed. */
export function getDisplayName({ name, nameAr, category }, t, language) {
  if (language === 'ar' && nameAr) return nameAr;
  return name ?? nameAr ?? t(`category.${category}`);
}
