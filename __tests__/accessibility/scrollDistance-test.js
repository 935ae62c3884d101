import {getScrollDistance} from '../../src/hooks/useScrollArea';

const VIEWPORT = {top: 100, bottom: 500};

test('a target in view causes no scroll', () => {
  expect(getScrollDistance({top: 300, bottom: 320}, VIEWPORT)).toBe(0);
});

test('a target below the viewport stops just above its bottom edge', () => {
  expect(getScrollDistance({top: 600, bottom: 620}, VIEWPORT)).toBe(132);
});

test('a target above the viewport leaves room for the field above it', () => {
  expect(getScrollDistance({top: 0, bottom: 20}, VIEWPORT)).toBe(-188);
});

test('a target taller than the viewport shows its bottom edge', () => {
  expect(getScrollDistance({top: 0, bottom: 600}, VIEWPORT)).toBe(112);
});
