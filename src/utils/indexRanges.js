/** Returns the integers from `first` to `last`, inclusive. */
export function listIndexes(first, last) {
  return Array.from({ length: last - first + 1 }, (_, offset) => first + offset);
}

/** Groups `indexes` into ascending contiguous `{ first, last }` ranges. */
export function groupIntoRanges(indexes) {
  const ranges = [];
  for (const index of [...indexes].sort((left, right) => left - right)) {
    const previousRange = ranges[ranges.length - 1];
    if (previousRange?.last === index - 1) {
      previousRange.last = index;
    } else {
      ranges.push({ first: index, last: index });
    }
  }
  return ranges;
}

/** Formats `indexes` as "1–3, 7". Ranges after `maxRangeCount` become an ellipsis. */
export function formatRanges(indexes, maxRangeCount = Infinity) {
  const labels = groupIntoRanges(indexes).map(({ first, last }) =>
    first === last ? `${first}` : `${first}–${last}`,
  );
  const text = labels.slice(0, maxRangeCount).join(', ');
  return labels.length > maxRangeCount ? `${text}…` : text;
}
