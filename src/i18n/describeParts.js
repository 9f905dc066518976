import { getPartsReading } from '../utils/roundProgress';
import { describeReading } from './describeReading';

/** Returns describeReading's result for parts of a round, plus `inlineTitle` for use in a sentence. */
export function describeParts(t, book, indexes) {
  const description = describeReading(t, getPartsReading(book, indexes));
  return { ...description, inlineTitle: description.title.toLowerCase() };
}
