import { listPageItems } from './pagination';

test('an item that appears on two pages is listed once', () => {
  const pages = [
    { items: [{ id: 'a' }, { id: 'b' }], nextCursor: '2' },
    { items: [{ id: 'b' }, { id: 'c' }], nextCursor: null },
  ];

  expect(listPageItems({ pages, pageParams: [] }).map(({ id }) => id)).toEqual(['a', 'b', 'c']);
});
