import { describe, expect, it } from 'vitest';
import { classifyTags } from '../../src/placeImport/classifyTags.js';
import { readPlaceFields } from '../../src/placeImport/placeFields.js';
import { MOSQUE_TAGS } from './importSupport.js';

describe('classifyTags', () => {
  it.each([
    ['mosque', MOSQUE_TAGS],
    ['mosque', { amenity: 'place_of_worship', building: 'mosque' }],
    ['restaurant', { amenity: 'fast_food', 'diet:halal': 'yes', brand: 'Sample chain' }],
    ['restaurant', { amenity: 'restaurant', cuisine: 'turkish;halal' }],
    ['bakery', { shop: 'bakery', 'diet:halal': 'only' }],
    ['butcher', { shop: 'butcher', butcher: 'halal' }],
    ['supermarket', { shop: 'supermarket', 'diet:halal': 'only', brand: 'Sample chain' }],
    ['supermarket', { shop: 'supermarket', 'diet:halal': 'yes' }],
    ['supermarket', { shop: 'convenience', origin: 'Turkish' }],
    ['supermarket', { shop: 'supermarket', cuisine: 'indian, arab' }],
    ['barber', { shop: 'hairdresser', 'language:tr': 'yes' }],
    ['doctor', { healthcare: 'doctor', 'language:ar': 'main' }],
    ['lawyer', { office: 'lawyer', 'language:ar': 'yes' }],
    ['translator', { office: 'translator', 'language:tr': 'yes' }],
    ['arabic_school', { amenity: 'language_school', 'language:ar': 'yes' }],
  ])('gives %s for %j', (category, tags) => {
    expect(classifyTags(tags)).toEqual({ category });
  });

  it.each([
    ['cemetery', { ...MOSQUE_TAGS, landuse: 'cemetery' }],
    ['cemetery', { amenity: 'grave_yard', religion: 'muslim' }],
    ['disused', { ...MOSQUE_TAGS, disused: 'yes' }],
    ['other kind', { amenity: 'place_of_worship', religion: 'christian', building: 'mosque' }],
    ['other kind', { amenity: 'place_of_worship', religion: 'christian;muslim' }],
    ['not tagged halal', { amenity: 'restaurant', cuisine: 'turkish' }],
    ['not tagged halal', { amenity: 'restaurant', cuisine: 'halal', 'diet:halal': 'no' }],
    ['chain', { shop: 'supermarket', 'diet:halal': 'yes', brand: 'Sample chain' }],
    ['not halal, Turkish or Arabic', { shop: 'supermarket', origin: 'asian' }],
    ['without Arabic or Turkish', { amenity: 'doctors', 'language:ar': 'no' }],
    ['without Arabic or Turkish', { amenity: 'language_school', 'language:tr': 'yes' }],
  ])('skips as "%s" %j', (reason, tags) => {
    expect(classifyTags(tags)).toEqual({ skipReason: expect.stringContaining(reason) });
  });
});

describe('readPlaceFields', () => {
  it.each([
    ['name', { 'name:ar': 'مسجد' }, 'مسجد'],
    ['nameAr', { name: 'Moschee', 'name:ar': 'مسجد' }, 'مسجد'],
    ['address', { 'addr:street': 'Musterweg', 'addr:housenumber': '1a' }, 'Musterweg 1a'],
    ['address', { 'addr:housenumber': '1' }, ''],
    ['phone', { 'contact:phone': '030/23125000' }, '+49 30 23125000'],
    ['phone', { phone: '+49 30 23125001;+49 30 23125002' }, '+49 30 23125001'],
    ['phone', { phone: 'none' }, null],
    ['website', { 'contact:website': 'www.mosque.example' }, 'https://www.mosque.example/'],
    ['website', { website: 'http://mosque.example/a' }, 'http://mosque.example/a'],
    ['website', { website: 'javascript:alert(1)' }, null],
    ['website', { website: 'info@mosque.example' }, null],
    ['website', { website: 'https.//mosque.example' }, null],
    ['website', { website: `https://mosque.example/${'a'.repeat(300)}` }, null],
    [
      'languages',
      { 'language:de': 'main', 'language:ar': 'yes', 'language:tr': 'no' },
      ['ar', 'de'],
    ],
    ['facilities', { wheelchair: 'yes', female: 'yes' }, ['womens_area', 'wheelchair_access']],
    ['facilities', { wheelchair: 'limited', parking: 'no' }, []],
    ['halalListing', { 'diet:halal': 'only' }, 'only'],
    ['halalListing', { 'diet:halal': 'yes' }, 'options'],
  ])('reads %s from %j', (field, tags, expectedValue) => {
    expect(readPlaceFields(tags, 'DE')[field]).toEqual(expectedValue);
  });
});
