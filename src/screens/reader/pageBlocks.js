/**
 * Splits a page's `rows` into the blocks that are drawn as one text. Rows run on until one needs
 * something before it (a sura or juz start) or after it (`hasCounter`, a sajda label).
 */
export function groupRowsIntoBlocks(rows, { isRunOn, hasCounter }) {
  const blocks = [];
  rows.forEach((row, index) => {
    const previousRow = rows[index - 1];
    const continuesBlock =
      isRunOn &&
      previousRow !== undefined &&
      !row.suraStart &&
      !row.juzStart &&
      !previousRow.isSajda &&
      !hasCounter(previousRow);
    if (continuesBlock) blocks[blocks.length - 1].push(row);
    else blocks.push([row]);
  });
  return blocks;
}

/** Returns the fraction of a block's text that precedes `verseKey`, which must be in `rows`. */
export function getTextFractionBefore(rows, verseKey) {
  const sumLengths = (someRows) => someRows.reduce((sum, row) => sum + row.arabic.length, 0);
  const rowIndex = rows.findIndex(({ key }) => key === verseKey);
  return sumLengths(rows.slice(0, rowIndex)) / sumLengths(rows);
}
