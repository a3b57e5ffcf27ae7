import { createInstance } from 'i18next';

import { addCleanup } from '@/test/cleanup';

import { resources, type Language } from './instance';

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

function listKeysMatching(language: Language, pattern: RegExp) {
  return listTexts(resources[language])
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
  ['휴대폰', /핸드폰|스마트폰| 폰/],
])('Korean texts write "%s" in one way', (_term, variantPattern) => {
  expect(listKeysMatching('ko', variantPattern)).toEqual([]);
});

test('no Korean particle depends on the last sound of a placeholder', () => {
  expect(listKeysMatching('ko', /\}\}(을|를|이|가|은|는|와|과|으로|로) /)).toEqual([]);
});

test.each([
  ['sent', /sync/i],
  ['1-day pass', /(?<!1-)day pass/i],
  ['e-mail', /(?<!\{)email/i],
  ['Try again', /please try again/i],
])('English texts write "%s" in one way', (_term, variantPattern) => {
  expect(listKeysMatching('en', variantPattern)).toEqual([]);
});

test.each([
  ['en', 1, '1 hole'],
  ['en', 18, '18 holes'],
  ['ko', 1, '1홀'],
])(
  'without Intl.PluralRules, as on Hermes, %s writes %i as "%s"',
  async (lng, count, expectedText) => {
    const intl = jest.replaceProperty(globalThis, 'Intl', {} as typeof Intl);
    addCleanup(intl.restore);

    const t = await createInstance().init({ resources, lng, showSupportNotice: false });

    expect(t('holeCount', { ns: 'courses', count })).toBe(expectedText);
  },
);
