import { resources } from './index';

function flattenMessages(node, prefix = '') {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

/** `count` selects the plural form, so a language may leave it out of the text. */
function listPlaceholders(message) {
  return [...new Set(message.match(/{{\w+}}/g))].filter((name) => name !== '{{count}}').sort();
}

function mapMessages(language, mapMessage) {
  return Object.fromEntries(
    flattenMessages(resources[language]).map(([key, message]) => [key, mapMessage(message)]),
  );
}

test.each(['tr', 'nl'])('%s has the keys and placeholders of en', (language) => {
  expect(mapMessages(language, listPlaceholders)).toEqual(mapMessages('en', listPlaceholders));
});

test.each(['tr', 'en', 'nl'])('%s has no empty message', (language) => {
  expect(flattenMessages(resources[language]).filter(([, message]) => !message.trim())).toEqual([]);
});
