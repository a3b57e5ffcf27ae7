import { resources } from './instance';

function listTexts(catalogue: object, prefix = ''): [string, string][] {
  return Object.entries(catalogue).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listTexts(value, `${prefix}${key}.`),
  );
}

/** `count` is left out, because a singular form can spell it as a word. */
function listPlaceholders(text: string) {
  const names = [...text.matchAll(/\{\{(\w+)/g)].map((match) => match[1]);
  return [...new Set(names)].filter((name) => name !== 'count').sort();
}

test('every Korean text has the placeholders of its English text', () => {
  const mapPlaceholders = (catalogue: object) =>
    Object.fromEntries(listTexts(catalogue).map(([key, text]) => [key, listPlaceholders(text)]));

  expect(mapPlaceholders(resources.ko)).toEqual(mapPlaceholders(resources.en));
});

function listKoreanKeysMatching(pattern: RegExp) {
  return listTexts(resources.ko)
    .filter(([, text]) => pattern.test(text))
    .map(([key]) => key);
}

test.each([
  ['후기', /리뷰/],
  ['지도', /맵/],
  ['파 기준', /파 대비|오버파/],
  ['파4', /파 \{\{par/],
  ['이어 하기', /이어가기|이어서 하기/],
  ['1일 이용권', /1일권/],
  ['전송', /동기화/],
  ['이름님', / 님/],
])('Korean texts write "%s" in one way', (_term, variantPattern) => {
  expect(listKoreanKeysMatching(variantPattern)).toEqual([]);
});

test('no Korean particle depends on the last sound of a placeholder', () => {
  expect(listKoreanKeysMatching(/\}\}(을|를|이|가|은|는|와|과|으로|로) /)).toEqual([]);
});
