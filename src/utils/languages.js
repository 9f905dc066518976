/** Each language's name in that language. */
export const LANGUAGE_NAMES = { tr: 'Türkçe', en: 'English', nl: 'Nederlands' };

export const LANGUAGES = Object.keys(LANGUAGE_NAMES);
