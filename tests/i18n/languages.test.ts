import { createI18n, resolveLanguageTag } from '@/i18n/createI18n';
import { createFormatters } from '@/i18n/formatters';

function listPlaceholders(resource, keyPath = '') {
  if (typeof resource === 'string')
    return [[keyPath, [...new Set(resource.match(/{{.*?}}/g))].sort()]];
  return Object.entries(resource).flatMap(([key, value]) =>
    listPlaceholders(value, `${keyPath}.${key}`),
  );
}

function getPlaceholdersByKey(language) {
  return Object.fromEntries(
    listPlaceholders(createI18n(language).getResourceBundle(language, 'translation')),
  );
}

test.each(['es', 'fr', 'de'])('%s has the keys and the placeholders of English', (language) => {
  expect(getPlaceholdersByKey(language)).toEqual(getPlaceholdersByKey('en'));
});

test.each([
  ['system', ['de-AT', 'en-US'], 'de-AT'],
  ['system', ['ja-JP', 'fr-CA'], 'fr-CA'],
  ['system', ['ja-JP'], 'en'],
  ['es', ['de-DE'], 'es'],
  ['en', ['de-DE', 'en-GB'], 'en-GB'],
])('setting %s with system languages %j resolves to %s', (setting, systemTags, expectedTag) => {
  expect(resolveLanguageTag(setting, systemTags)).toBe(expectedTag);
});

test('a regional tag uses the text of its language', () => {
  expect(createI18n('de-AT').t('common.cancel')).toBe('Abbrechen');
});

test('numbers follow the language', () => {
  expect(createFormatters(createI18n('de')).formatAnimationScale(0.5)).toBe('0,5×');
});

test('dates follow the language', () => {
  const timestamp = new Date(2020, 2, 5).getTime();

  expect(createFormatters(createI18n('fr')).formatDay(timestamp)).toBe('5 mars 2020');
});
