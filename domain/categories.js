/** The words that find a category in a text search, in all UI languages. */
export const CATEGORY_SEARCH_NAMES = {
  mosque:
    'mosque mosques masjid moskee moskeeën Moschee Moscheen mosquée mosquées cami camii camiler mescit مسجد مساجد جامع',
  restaurant: 'restaurant restaurants eethuis Imbiss restoran restoranlar lokanta مطعم مطاعم',
  bakery:
    'bakery bakeries bakker bakkerij bakkerijen Bäcker Bäckerei Bäckereien boulangerie boulangeries fırın fırınlar مخبز مخابز',
  butcher:
    'butcher butchers slager slagers slagerij slagerijen Metzger Metzgerei Metzgereien Fleischerei boucherie boucheries kasap kasaplar ملحمة ملاحم جزار جزارة',
  supermarket:
    'supermarket supermarkets grocery supermarkt supermarkten Supermärkte supermarché supermarchés épicerie market marketler süpermarket bakkal سوبرماركت بقالة بقالات',
  barber:
    'barber barbers hairdresser kapper kappers Friseur Friseure coiffeur coiffeurs berber berberler kuaför حلاق حلاقون',
  doctor:
    'doctor doctors arts artsen huisarts dokter Arzt Ärzte médecin médecins doktor doktorlar طبيب أطباء',
  lawyer:
    'lawyer lawyers advocaat advocaten Anwalt Anwälte Rechtsanwalt avocat avocats avukat avukatlar محام محامي محامون',
  translator:
    'translator translators vertaler vertalers tolk Übersetzer Dolmetscher traducteur traducteurs tercüman tercümanlar çevirmen مترجم مترجمون',
  arabic_school:
    'Arabic school schools Arabische scholen Arabischschule Arabischschulen école écoles arabe Arapça okul okulu okulları مدرسة مدارس عربية',
};

export const CATEGORIES = Object.keys(CATEGORY_SEARCH_NAMES);

/** Categories that have a halal status, confirmations and a menu. */
export const FOOD_CATEGORIES = ['restaurant', 'bakery', 'butcher'];

/** Categories that users filter by spoken language. */
export const SERVICE_CATEGORIES = ['barber', 'doctor', 'lawyer', 'translator', 'arabic_school'];

export const FACILITIES = ['womens_area', 'ablution_area', 'parking', 'wheelchair_access'];

export function isFoodCategory(category) {
  return FOOD_CATEGORIES.includes(category);
}
