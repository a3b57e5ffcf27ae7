import { prependSearch } from './recent-searches';

test('a repeated search moves to the front', () => {
  expect(prependSearch(['jeju', 'Pine'], 'pine')).toEqual(['pine', 'jeju']);
});

test('the oldest of nine searches is dropped', () => {
  expect(prependSearch([...'abcdefgh'], 'z')).toEqual([...'zabcdefg']);
});
