/** Returns the i18n keys that credit the translation and the meaning of `row`, where known. */
export function getCreditKeys({ key, script }) {
  if (script === 'quran') {
    return { translation: 'credits.quranTranslation', meaning: 'credits.quranMeaning' };
  }
  return key.startsWith('cevsen:')
    ? { translation: 'credits.model', meaning: 'credits.model' }
    : {};
}
