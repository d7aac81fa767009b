import { describe, expect, it } from 'vitest';
import { classifyIngredients } from '../../../src/scanner/ingredients/classifyIngredients.js';
import { listConcernGroups, listItemValues } from './labelQueries.js';

describe('splitting a list', () => {
  it.each([
    ['nested brackets', 'cacao [suiker (riet), melk], zout', 'cacao|suiker|riet|melk|zout'],
    ['unbalanced brackets', 'salt), sugar (milk, egg', 'salt|sugar|milk|egg'],
    ['decimal commas', 'tomates 41,5 %, 2,5% ail', 'tomates|ail'],
    ['percentages', 'fındık %13, süt (%8), tuz', 'fındık|süt|tuz'],
    ['class names', 'Säuerungsmittel: Citronensäure; Farbstoff (E160a)', 'Citronensäure|E160a'],
    ['a class after its additive', 'soy lecithin (an emulsifier)', 'soy lecithin'],
    ['spaced dashes', 'eau - sel – sirop de glucose-fructose', 'eau|sel|sirop de glucose-fructose'],
    ['a line-break hyphen', 'Zucker, Weizen-\nmehl, Salz', 'Zucker|Weizenmehl|Salz'],
    ['a wrapped line', 'sugar, wheat\nflour, salt', 'sugar|wheat flour|salt'],
    ['one ingredient a line', 'sugar\nwheat flour\nsalt', 'sugar|wheat flour|salt'],
    ['allergen marks', '_tarwe_bloem, volle _melk_', 'tarwebloem|volle melk'],
    ['HTML allergen marks', 'salt, <span class="allergen">milk</span>', 'salt|milk'],
    ['a suspended hyphen', 'palm- en kokosvet, zout', 'palm- en kokosvet|zout'],
    ['Arabic punctuation', 'ماء، ملح؛ سكر', 'ماء|ملح|سكر'],
    ['footnote marks', 'riz*, sel*. *issu de l’agriculture biologique', 'riz|sel'],
    ['an abbreviation', 'cocoa (min. 30%), salt', 'cocoa|salt'],
    ['place names', 'figs (Turkey), almonds (origin: Narnia)', 'figs|almonds'],
    ['a source in brackets', 'gelatin (fish), salt', 'gelatin (fish)|salt'],
  ])('handles %s', (_name, text, expectedNames) => {
    expect(listItemValues(text, 'ingredient')).toEqual(expectedNames.split('|'));
  });

  it('omits an ok ingredient that has a component of concern', () => {
    const names = listItemValues('tomato sauce (tomato, ham)', 'ingredient');
    expect(names).toEqual(['tomato', 'ham']);
  });
});

describe('finding the list', () => {
  it.each([
    'Crunchy treat! Ingredients: sugar, salt. Store in a cool place. Made by Acme.',
    'Lekker knapperig Ingrediënten: suiker, zout Koel en droog bewaren',
    'Croquant. INGRÉDIENTS\nsucre, sel, bio. À conserver au sec.',
    'Knusperspaß. Zutaten: Zucker, Salz. Nährwerte: Fett 3 g',
    'Çıtır lezzet İÇİNDEKİLER: şeker, tuz. Serin ve kuru yerde saklayınız.',
    'لذيذ جدا. المكونات: سكر، ملح. يحفظ في مكان بارد',
    'Crunchy treat lngredlents: sugar, salt',
  ])('reads only the two ingredients of %j', (text) => {
    const { items, hasListHeading } = classifyIngredients(text);
    expect(items.map(({ verdict }) => verdict)).toEqual(['ok', 'ok']);
    expect(hasListHeading).toBe(true);
  });

  it('does not take a footnote for the heading', () => {
    const result = classifyIngredients('zorblat*, salt. *Ingredients from organic farming');
    expect(result.hasListHeading).toBe(false);
    expect(result.items[0].ingredient).toBe('zorblat');
  });

  it('reads a list that stands before a later heading', () => {
    const names = listItemValues('sugar, milk, egg, zorblat. Zutaten: Salz', 'ingredient');
    expect(names).toEqual(['sugar', 'milk', 'egg', 'zorblat', 'Salz']);
  });
});

describe('E-numbers', () => {
  it.each([
    'E120',
    'e 120',
    'E-120',
    'E.120',
    'INS 120',
    'E120°',
    'E120(ii)',
    'E100/E120',
    'E100,120',
    'sucreE120',
    'E120et E330',
    'E (160a, 120)',
    'Farbstoff 120',
    'colours: caramel, 120',
    'ملون إي ١٢٠',
    'El20',
    'E12O',
    '€120',
    'CI 75470',
  ])('finds carmine in %j', (text) => {
    expect(listConcernGroups(text)).toEqual(['carmine']);
  });

  it.each(['E1202', 'vitamin E 120 mg', 'salt 120 g', 'colour (E124)'])(
    'finds no carmine in %j',
    (text) => {
      expect(listItemValues(text, 'verdict')).toEqual(['ok']);
    },
  );

  it('leaves an unassigned number unknown', () => {
    expect(listItemValues('E888', 'reasonCode')).toEqual(['not_recognized']);
  });
});
