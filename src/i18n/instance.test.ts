import { flattenObject, isString, pickBy } from 'es-toolkit';

import { i18n } from './instance';
import { resources } from './resources';

function listPlaceholders(message) {
  return [...message.matchAll(/{{\s*(\w+)/g)].map(match => match[1]);
}

test.each([
  ['en', 1, '1 event'],
  ['en', 2, '2 events'],
  ['ja', 1, '1件'],
])('selects the %s plural form for %i', (lng, count, expectedText) => {
  expect(i18n.t('eventCount', { lng, count })).toBe(expectedText);
});

test.each(['<VIP> & "more"', '$t(save)', '{{total}}', '$& $1 $$'])(
  'interpolates %s as literal text',
  userText => {
    expect(i18n.t('dayOfTotal', { day: userText, total: 5 })).toBe(`Day ${userText} of 5`);
  },
);

test('Japanese messages use no placeholder that the English message lacks', () => {
  const englishMessages = flattenObject(resources.en);
  const japaneseMessages = pickBy(flattenObject(resources.ja), isString);

  const invalidMessages = Object.entries(japaneseMessages).filter(([key, message]) => {
    const availableNames = ['count', ...listPlaceholders(englishMessages[key])];
    return listPlaceholders(message).some(name => !availableNames.includes(name));
  });

  expect(invalidMessages).toEqual([]);
});
