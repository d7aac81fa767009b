import { listChangedRows } from '../../../src/screens/owner/conflicts/changedRows.js';

const SOUP = { title: 'Soup', subtitle: '€6.00' };
const KEBAB = { title: 'Kebab', subtitle: '€16.50' };

describe('listChangedRows', () => {
  it('omits unchanged rows', () => {
    const changedSoup = { ...SOUP, subtitle: '€7.00' };
    expect(listChangedRows([SOUP, KEBAB], [changedSoup, KEBAB], 'Removed')).toEqual([changedSoup]);
  });

  it('labels removed rows', () => {
    expect(listChangedRows([SOUP, KEBAB], [KEBAB], 'Removed')).toEqual([
      { title: 'Soup', subtitle: 'Removed' },
    ]);
  });

  it('returns every row when only the order changed', () => {
    expect(listChangedRows([SOUP, KEBAB], [KEBAB, SOUP], 'Removed')).toEqual([KEBAB, SOUP]);
  });
});
