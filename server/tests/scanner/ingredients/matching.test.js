import { describe, expect, it } from 'vitest';
import { listConcernGroups, listItemValues } from './labelQueries.js';

/** Returns one `[text, expected]` case for each of the texts, which are separated by "|". */
function listCases(textsByExpected) {
  return Object.entries(textsByExpected).flatMap(([expected, texts]) =>
    texts.flatMap((row) => row.split(' | ')).map((text) => [text, expected]),
  );
}

describe('concern groups', () => {
  it.each(
    listCases({
      pork: [
        'pork belly | varkensvet | viande de porc | Schweineschmalz | domuz eti | دهن الخنزير',
        'sugar-cured bacon | hamblokjes | boerenham | lardons fumés | Lachsschinken | DOMUZUN | وبالخنازير',
        'halal pork | pâté aux champignons | gerooktvarkensxyz | jambon arôme naturel',
      ],
      'gelatin,pork': [
        'gelatin (pork) | gélatine de porc | Schweinegelatine | domuz jelatini | جيلاتين خنزير',
        'gelatin (fish, pork)',
      ],
      gelatin: [
        'beef gelatin | bladgelatine | gélatine bovine | Gelatine (Rind) | jelatinli | والجيلاتين',
        'gelatin vegetable oil | gelatin (contains fish) | gelatin (not halal) | جيلاتين وسمك',
      ],
      alcohol: [
        'dark rum | eierlikeur | vin blanc | Rotweinsauce | kırmızı şarabı | نبيذ أحمر',
        'orange bitters | rumrozijnen | crème de menthe | Kirschwasser | likörlü | بالكحول',
        'kruidenbitter | Marillenwasser | Hefeweizen | 12,5% vol | 4% ABV | w i n e',
        'gluten free beer | vinaigre et vin | خل وكحول | halal ethanol',
      ],
      carmine: ['cochineal | karmijnzuur | carmins | echtes Karmin | koşnil | الكارمين'],
      meat: [
        'chicken stock | runderbouillon | canard | Hühnerbrühe | dana eti | لحم الدجاج',
        'turkey bacon | kalkoenham | jambon de dinde | Putensalami | hindi salam | دهن بقري',
        'salami (beef, salt) | not certified halal beef | kip (niet halal)',
      ],
      'meat,pork': ['beef and pork | kip- en varkensgehakt | Rind- und Schweinefleisch'],
    }),
  )('%s has the groups %s', (text, expectedGroups) => {
    expect(listConcernGroups(text)).toEqual(expectedGroups.split(','));
  });
});

describe('reasons', () => {
  it.each(
    listCases({
      blood: ['dried blood | bloedplasma | sang | Blutplasma | kan plazması | الدم'],
      animal_fat: ['tallow | dierlijk vet | suif | tierische Fette | hayvansal yağ | شحم'],
      rennet: ['calf rennet | stremsel | présure animale | Kälberlab | peynir mayası | إنفحة'],
      possibly_animal: [
        'E471 | mono- en diglyceriden van vetzuren | glycérol | Magnesiumstearat | gliserin',
        'جليسرين | soy lecithin E471 | E471 plantaardige olie',
      ],
      wine_vinegar: [
        'red wine vinegar | wittewijnazijn | vinaigre de Xérès | Weinessig | şarap sirkesi',
        'خل النبيذ | Branntwein- und Weinessig | vinaigre de vin et d’alcool | vinegar (wine)',
      ],
      alcohol_free: [
        'alcohol-free beer | alcoholvrije wijn | bière sans alcool | alkoholfreies Bier',
        'alkolsüz bira | بيرة بدون كحول | non-alcoholic wine | Wein (alkoholfrei)',
      ],
      possible_alcohol: [
        'fermented apple juice | gefermenteerd appelsap | jus de pommes fermenté | Apfelmost',
        'fermente üzüm suyu | عصير عنب مخمر',
      ],
      imitation: ['bacon flavour | vegetarische kip | arôme rhum | vegane Currywurst'],
      flavouring: ['natural flavouring | aroma | arômes | Vanillearoma | aroma verici | نكهة'],
      cheese: ['cheddar | geitenkaas | fromage | Hartkäse | beyaz peynir | جبنة | جبن رومي'],
      unspecified_source: ['fat | emulgator | bouillon | Eiweiß | enzim | دهون | mushroom pate'],
      not_recognized: ['sugar zorblat | zorblatsuiker | halal chicken zorblat | rosé | 豚'],
      halal_claim: [
        'halal chicken | rundergelatine (halal) | viande de bœuf halal | Halal-Rindfleisch',
        'helal sığır jelatini | جيلاتين بقري حلال | gelatin (beef, halal)',
      ],
      non_animal_source: [
        'microbial rennet | E471 (palm) | glycérine végétale | Lab (mikrobiell)',
        'bitkisel mono ve digliserit | منفحة ميكروبية | plantaardige emulgator (E471)',
        'emulsifier (E471, vegetable) | E471*. *of plant origin | présure non animale',
      ],
      fish: [
        'gelatin (fish) | visgelatine | gélatine de poisson | Gelatine vom Fisch | balık jelatini',
        'جيلاتين السمك | tuna meat | foie de morue',
      ],
      vinegar: [
        'spirit vinegar | ciderazijn | vinaigre d’alcool | Branntweinessig | alkol sirkesi',
        'خل الكحول',
      ],
      egg: ['hen eggs | kippenei | œufs de poule | Hühnereiweiß | tavuk yumurtası | بيض الدجاج'],
      dairy: ['goat’s milk | koemelk | lait de brebis | Butterschmalz | inek sütü | حليب بقري'],
      additive: [
        'sugar alcohol | wijnsteenzuur | rouge cochenille A | Weinsteinsäure | şeker alkolü',
        'كحول سكري | indigo carmine | natriumcitraat',
      ],
      plant: [
        'graham flour | vruchtvlees | champignons de Paris | Weintraubensaft | ham şeker',
        'جوز الهند | Bourbon vanilla | kidney beans | blood orange | cocoa liquor | lemon rind',
        'Kokosblütenzucker | Erdbeerpüree | cacaoextract | pregelatinized starch | pâte de cacao',
        'sel et poivre | du-\nrum | hindistan cevizi | vleestomaten | kuzu kulağı | فلفل رومي',
      ],
    }),
  )('%s has the reason %s', (text, expectedReasonCode) => {
    expect(listItemValues(text, 'reasonCode')).toEqual([expectedReasonCode]);
  });

  it('reads "et" as meat on a Turkish label', () => {
    expect(listItemValues('şeker, et, tuz', 'reasonCode')).toEqual(['plant', 'meat', 'mineral']);
  });

  it('reads "met" as "with" on a Dutch label', () => {
    expect(listItemValues('suiker, aardbeien met sap', 'verdict')).toEqual(['ok', 'ok']);
  });

  it('finds the alcohol of a wine in its strength', () => {
    expect(listConcernGroups('Ingredients: grapes, sulphites. 13% vol')).toEqual(['alcohol']);
  });

  it.each(['0.0% vol', '0,3 % vol', '10% volle melk'])('finds no alcohol in %j', (text) => {
    expect(listConcernGroups(`water, ${text}`)).toEqual([]);
  });

  it('applies a qualifier only to the ingredient next to it', () => {
    const verdicts = listItemValues('halal beef, gelatin, fish, E471, vegetable oil', 'verdict');
    expect(verdicts).toEqual(['ok', 'concern', 'ok', 'concern', 'ok']);
  });
});

describe('OCR text', () => {
  const options = { isOcrText: true };

  it.each([
    ['gelatlne', 'gelatin'],
    ['gela tine', 'gelatin'],
    ['Schwelnebauch', 'pork'],
    ['alcoho1', 'alcohol'],
  ])('reads %j as %s', (text, expectedGroup) => {
    expect(listConcernGroups(text, options)).toEqual([expectedGroup]);
  });

  it.each(['p0rk', 'harn', 'white wlne', 'gelatme', 'beet', 'domvz'])(
    'marks %j as a possible misreading',
    (text) => {
      expect(listItemValues(text, 'reasonCode', options)).toEqual(['possible_misspelling']);
    },
  );

  it('accepts "beet" in typed text', () => {
    expect(listItemValues('beet', 'verdict')).toEqual(['ok']);
  });

  it('accepts common ingredients', () => {
    const text = 'water, salt, milk, zout, melk, eau, sel, lait, bloem, Eier, tuz, süt, ملح, سكر';
    expect(new Set(listItemValues(text, 'verdict', options))).toEqual(new Set(['ok']));
  });
});
