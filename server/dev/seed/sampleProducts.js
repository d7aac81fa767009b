// Sample data. Barcodes that start with 2 are for in-store use and belong to no manufacturer.
const INGREDIENTS_BY_PRODUCT = [
  [
    '2000000000015',
    'Sample fruit gums',
    'Glucosestroop, suiker, gelatine, dextrose, appelsap, voedingszuur: citroenzuur, aroma, kleurstof: karmijn (E120), zonnebloemolie.',
  ],
  [
    '2000000000022',
    'Sample hummus',
    'Chickpeas 60%, water, sesame paste, olive oil, lemon juice, garlic, salt.',
  ],
  [
    '2000000000039',
    'Sample quiche',
    'Farine de blé, œufs, lardons 18% (poitrine de porc, sel), crème, beurre, vin blanc, poivre.',
  ],
  [
    '2000000000046',
    'Sample crisps',
    'Kartoffeln, Sonnenblumenöl, Salz, Paprikapulver, Aroma. Kann Spuren von Schweinefleisch enthalten.',
  ],
  ['2000000000053', 'Sample biscuits without a list', ''],
];

export const SAMPLE_PRODUCT_ROWS = INGREDIENTS_BY_PRODUCT.map(([barcode, name, text]) => ({
  barcode,
  name,
  ingredients_text: text,
  source: 'database',
}));
