// British English puts the day first, as Turkish and Dutch do.
const LOCALES = { tr: 'tr-TR', en: 'en-GB', nl: 'nl-NL' };

/** Formats the day of an ISO `timestamp` in the phone's time zone: "10 January 2027". */
export function formatTimestamp(timestamp, language, month = 'long') {
  const options = { day: 'numeric', month, year: 'numeric' };
  return new Date(timestamp).toLocaleDateString(LOCALES[language], options);
}
