import { describe, expect, it } from 'vitest';
import { nextFreeLabel, pagesNeeded, placeOfLabel } from './placement';
import { TAG_STOCKS } from './stocks';

const { avery5160, avery5167, roll } = TAG_STOCKS;

describe('placing labels', () => {
  it.each([
    { tags: 0, firstLabel: 7, pages: 0, next: 7 },
    { tags: 30, firstLabel: 1, pages: 1, next: 1 },
    { tags: 31, firstLabel: 1, pages: 2, next: 2 },
    { tags: 30, firstLabel: 2, pages: 2, next: 2 },
  ])(
    '$tags tags from label $firstLabel take $pages Avery 5160 sheets',
    ({ tags, firstLabel, pages, next }) => {
      expect(pagesNeeded(avery5160, tags, firstLabel)).toBe(pages);
      expect(nextFreeLabel(avery5160, tags, firstLabel)).toBe(next);
    },
  );

  it('puts the last label of each sheet where the maker does', () => {
    expect(placeOfLabel(avery5160, 30)).toEqual({ page: 0, x: 409.5, y: 684 });
    expect(placeOfLabel(avery5167, 80)).toEqual({ page: 0, x: expect.closeTo(464.4), y: 720 });
  });

  it('gives each roll label its own page, moved by the offset', () => {
    expect(placeOfLabel(roll, 3, { rightMm: 2.54, downMm: -1.27 })).toEqual({
      page: 2,
      x: expect.closeTo(7.2),
      y: expect.closeTo(-3.6),
    });
  });
});
