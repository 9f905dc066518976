export const LANGUAGES = ['tr', 'en', 'nl'];

/** Returns `{ tr, en, nl }` with the result of `getValue(language)` for each. */
export function mapLanguages(getValue) {
  return Object.fromEntries(LANGUAGES.map((language) => [language, getValue(language)]));
}
