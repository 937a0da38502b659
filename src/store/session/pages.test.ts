import { joinedLength, joinLaterPages, type Pages } from './pages';

function listOf(...lengths: number[]): Pages<number> {
  let row = 0;
  const pages = lengths.map((length) => ({
    items: Array.from({ length }, () => row++),
    nextCursor: `after ${row}`,
  }));
  return { pages, pageParams: pages.map((_, index) => index) };
}

it.each([
  [[20], [20]],
  [
    [20, 20, 20, 7],
    [20, 47],
  ],
  [
    [20, 180, 20, 20, 20],
    [20, 200, 40],
  ],
])('joins pages of %j rows into %j, keeping every row and cursor in step', (before, after) => {
  expect(joinLaterPages(listOf(...before))).toEqual(listOf(...after));
});

it('asks for a joined page whole, and for any other at the usual length', () => {
  const lengths = [0, 1, 2, 3].map((index) => joinedLength(listOf(20, 200, 7), index));
  expect(lengths).toEqual([undefined, 200, undefined, undefined]);
});
