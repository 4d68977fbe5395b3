test('plurals work without Intl.PluralRules, as on Hermes', () => {
  delete Intl.PluralRules;

  const { i18n } = jest.requireActual('.');

  expect([0, 1, 2].map((count) => i18n.t('scan.review.import', { count }))).toEqual([
    'Import',
    'Import 1 class',
    'Import 2 classes'
  ]);
});
