import { MAXIMUM_FAVOURITE_COUNT } from '../../../domain/community.js';
import { LIMITS } from '../../../domain/limits.js';
import { saveFavourites, useFavouritesStore } from '../../../src/stores/favouritesStore.js';

const LARGEST_MENU = Array(LIMITS.menuItemCount).fill({
  name: 'ك'.repeat(LIMITS.menuItemNameLength),
  note: 'ك'.repeat(LIMITS.menuItemNoteLength),
});

describe('saveFavourites with the most places and the largest menus', () => {
  beforeEach(() =>
    saveFavourites(
      Array.from({ length: MAXIMUM_FAVOURITE_COUNT }, (_item, id) => ({ id, menu: LARGEST_MENU })),
    ),
  );

  it('stays under 600 kB', () => {
    expect(Buffer.byteLength(JSON.stringify(useFavouritesStore.getState()))).toBeLessThan(600_000);
  });

  it('keeps every place, and the menu of the newest', () => {
    const { places } = useFavouritesStore.getState();

    expect(places).toHaveLength(MAXIMUM_FAVOURITE_COUNT);
    expect(places[0].menu).toEqual(LARGEST_MENU);
  });
});
