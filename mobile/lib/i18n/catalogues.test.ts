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
