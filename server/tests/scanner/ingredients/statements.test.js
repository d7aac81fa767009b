import { describe, expect, it } from 'vitest';
import { classifyIngredients } from '../../../src/scanner/ingredients/classifyIngredients.js';
import { listConcernGroups, listItemValues } from './labelQueries.js';

describe('"may contain" statements', () => {
  it.each([
    'salt. May contain nuts, pork and soy.',
    'zout. Kan sporen van noten, varken en soja bevatten.',
    'sel. Traces éventuelles de lait, porc.',
    'Salz. Das Produkt kann Milch, Schwein und Soja enthalten.',
    'tuz. Eser miktarda fındık, susam ve domuz içerebilir.',
    'ملح. قد يحتوي على آثار من الحليب والخنزير.',
    'salt (may contain pork)',
    'salt. Made in a factory that also handles milk, pork, nuts and soy.',
  ])('turns the pork in %j into a note', (text) => {
    const { items, notes } = classifyIngredients(text);
    expect(items.map(({ verdict }) => verdict)).toEqual(['ok']);
    expect(notes.map(({ concernGroups }) => concernGroups)).toEqual([['pork']]);
  });

  it('has no note for a trace that is no concern', () => {
    expect(classifyIngredients('salt. May contain milk.').notes).toEqual([]);
  });

  it.each([
    'cocoa (may contain nuts), lard',
    'cocoa (may contain nuts, lard, salt',
    'cacao, traces de lait, saindoux, sel',
    'cocoa. May contain nuts. Filling: lard',
    'cocoa. May contain nuts and soy, lard',
    'cocoa. May contain nuts, pork 80%',
    'Kakao. Kann Spuren von Milch, Zorblat Salami, Speck',
    'oil (may contain one or more of: palm, lard)',
  ])('keeps the pork in %j as an ingredient', (text) => {
    expect(listConcernGroups(text)).toEqual(['pork']);
  });
});

describe('"free from" claims', () => {
  it.each([
    'salt. Contains no pork gelatin.',
    'salt. Pork and alcohol free.',
    'zout. Vrij van varkensvlees. Gelatinevrij.',
    'sel. Sans viande de porc ni alcool. Sans présure animale.',
    'Salz. Ohne Zusatz von Alkohol. Ohne Schweinefleisch.',
    'tuz. Ürünlerimizde domuz yağı ve katkıları yoktur.',
    'ملح. خالٍ من لحم الخنزير والكحول.',
  ])('reports only the salt of %j', (text) => {
    expect(listItemValues(text, 'verdict')).toEqual(['ok']);
  });

  it.each(['salt. Free from pork, alcohol and gelatin.', 'tuz. Domuz, alkol ve jelatin içermez.'])(
    'leaves the words beyond a comma in %j unknown',
    (text) => {
      expect(listItemValues(text, 'reasonCode')).toEqual(['mineral', 'mentioned']);
    },
  );

  it.each([
    'free range pork',
    'fat free ham',
    'ham fat free',
    'no added sugar ham',
    'no fat ham',
    'jambon sans nitrite',
    'rôti sans os de porc',
    'tomates sans peau et jambon',
    'Sans gluten, porc, sel',
    'zonder zout spek',
    'glutenfreie Salami',
    'un, domuz yağı, gluten içermez',
    'لحم خنزير بدون ملح',
  ])('keeps the pork in %j', (text) => {
    expect(listConcernGroups(text)).toEqual(['pork']);
  });
});

describe('text outside the list', () => {
  it.each([
    'Smoked ham. Ingredients: salt',
    'Ingredients: salt. Keep refrigerated. Contains pork.',
    'Ingredients: salt*. *Fried in lard',
    'Ingredients: salt. Nutrition: fat 3 g Zutaten: Speck',
  ])('reports the pork in %j', (text) => {
    expect(listConcernGroups(text)).toEqual(['pork']);
  });

  it('does not repeat a concern that the list has', () => {
    const text = 'Pork pie. Ingredients: pork. Made with 120 g of pork per 100 g.';
    expect(listItemValues(text, 'ingredient')).toEqual(['pork']);
  });

  it('leaves a serving suggestion unknown', () => {
    const reasonCodes = listItemValues('rice. Serve with white wine.', 'reasonCode');
    expect(reasonCodes).toEqual(['plant', 'mentioned']);
  });

  it('lets the list name the meat of a product called salami', () => {
    expect(listConcernGroups('Salami. Ingredients: beef, salt')).toEqual(['meat']);
  });
});
