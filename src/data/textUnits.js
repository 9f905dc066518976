import { unitLoaders } from '../../assets/texts/unitLoaders';

/** Returns the text assets of a juz, bab or portion; empty if the build has no text for it. */
export function loadUnit(book, unit) {
  return unitLoaders[book][unit]?.() ?? [];
}
