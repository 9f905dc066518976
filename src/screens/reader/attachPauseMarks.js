const SPACE_BEFORE_PAUSE_MARK = / (?=[\u06d6-\u06dc\u06e9])/g;

/** Makes the space before a pause or sajda mark non-breaking, so that no line starts with one. */
export function attachPauseMarks(arabic) {
  return arabic.replace(SPACE_BEFORE_PAUSE_MARK, '\u00a0');
}
