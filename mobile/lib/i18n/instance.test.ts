import { i18n } from '.';

test('a number is grouped in a text that also has a `unit` value', () => {
  const values = { ns: 'holeView', name: 'Pin', raw: 1050, unit: 'm' } as const;

  expect(i18n.t('reading.raw', values)).toBe('Pin 1,050 m');
});

test('a number keeps its fraction', () => {
  expect(i18n.t('weather.speed', { ns: 'holeView', speed: 2.5 })).toBe('2.5 m/s');
});

test('a new value does not construct another formatter', () => {
  i18n.t('hole', { ns: 'holeView', number: 1 });
  const constructFormatter = jest.spyOn(Intl, 'NumberFormat');

  i18n.t('hole', { ns: 'holeView', number: 2 });

  expect(constructFormatter).not.toHaveBeenCalled();
});
