/** Merges refusal reports that differ only in their reading's indexes, so 34 babs make one notice. */
export function mergeReports(reports) {
  const mergedReports = new Map();
  for (const { id, messageKey, values, reading } of reports) {
    const key = JSON.stringify([messageKey, values, reading?.book, reading?.unit]);
    const previous = mergedReports.get(key);
    const indexes = new Set([...(previous?.reading?.indexes ?? []), ...(reading?.indexes ?? [])]);
    mergedReports.set(key, {
      ids: [...(previous?.ids ?? []), id],
      messageKey,
      values,
      reading: reading && { ...reading, indexes: [...indexes].sort((left, right) => left - right) },
    });
  }
  return [...mergedReports.values()];
}
