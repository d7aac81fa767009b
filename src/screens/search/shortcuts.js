import { FOOD_CATEGORIES } from '../../../domain/categories.js';

/** The shortcuts of Home and Search. `category` lends its colour to the tile. */
export const SHORTCUTS = [
  { name: 'mosque', icon: 'mosque', category: 'mosque', filters: { categories: ['mosque'] } },
  {
    name: 'halalFood',
    icon: 'food-halal',
    category: 'restaurant',
    filters: { categories: FOOD_CATEGORIES },
  },
  {
    name: 'openNow',
    icon: 'clock-check-outline',
    category: 'supermarket',
    filters: { openNow: true },
  },
];
