import path from 'node:path';

import { z } from 'zod';

import { readOptionalJsonFile } from './files.mjs';
import { mapLanguages } from './languages.mjs';

const MIRRORED_ROWS_PER_PAGE = 10;

const textSchema = z.string().trim().min(1);
const localizedTextSchema = z.object(mapLanguages(() => textSchema));

function createPortionSchema(portion) {
  const assetSchema = z.object({
    book: z.literal('hizb'),
    unit: z.literal(portion),
    verse: z.int(),
    arabic: textSchema.regex(/\p{Script=Arabic}/u),
    translation: localizedTextSchema,
    meaning: localizedTextSchema.optional(),
    repeat: z.int().positive().nullish(),
  });
  return z
    .array(assetSchema)
    .min(1)
    .refine((assets) => assets.every(({ verse }, index) => verse === index + 1), {
      message: '`verse` must count from 1 without gaps',
    });
}

/** Returns the assets in `<mirrorDirectory>/hizb/<portion>.json`, or null if it does not exist. */
export function readMirroredPortion(mirrorDirectory, portion) {
  const filePath = path.join(mirrorDirectory, 'hizb', `${portion}.json`);
  const content = readOptionalJsonFile(filePath);
  if (content === null) return null;
  const result = createPortionSchema(portion).safeParse(content);
  if (!result.success) {
    throw new Error(`${filePath} is not a text asset file:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}

function groupAssets(assets, getGroupKey) {
  const groups = new Map();
  for (const asset of assets) {
    const groupKey = getGroupKey(asset);
    groups.set(groupKey, [...(groups.get(groupKey) ?? []), asset]);
  }
  return [...groups.values()];
}

function listSuraPages({ sura, verses: [first, last] = [1, Infinity] }, quranAssets) {
  const assets = quranAssets.filter(
    (asset) => asset.sura === sura && asset.verse >= first && asset.verse <= last,
  );
  if (assets.length === 0) throw new Error(`Hizb passage ${sura}:${first}-${last} has no verses`);
  return groupAssets(assets, ({ page }) => page).map((pageAssets) => ({
    sura,
    assets: pageAssets,
  }));
}

function listBabPages({ babs: [first, last] }, cevsenUnits) {
  return Array.from({ length: last - first + 1 }, (_, offset) => {
    const bab = first + offset;
    return { bab, assets: (cevsenUnits[bab] ?? []).map((asset) => ({ ...asset, bab })) };
  });
}

function listMirroredPages(assets) {
  return groupAssets(assets, ({ verse }) => Math.ceil(verse / MIRRORED_ROWS_PER_PAGE)).map(
    (pageAssets) => ({ assets: pageAssets }),
  );
}

/** Mirrored text replaces all printed sections of its portion, at the index of the first one. */
function listPortionPages(passages, { quranAssets, cevsenUnits, mirroredAssets }) {
  const firstSection = passages.find((passage) => passage.section);
  return passages.flatMap((passage) => {
    if (passage.sura) return listSuraPages(passage, quranAssets);
    if (passage.babs) return listBabPages(passage, cevsenUnits);
    if (!mirroredAssets) return [{ section: passage.section, assets: [] }];
    return passage === firstSection ? listMirroredPages(mirroredAssets) : [];
  });
}

/**
 * Returns the text assets and the page table of each portion, both keyed by portion number.
 * A page is a Madani page of one passage, one bab, a run of mirrored rows or a printed section.
 * Its `rowCount` is 0 when the build has no text for it.
 */
export function buildHizb({ portionTable, quranUnits, cevsenUnits, readMirroredAssets }) {
  const quranAssets = Object.values(quranUnits).flat();
  const units = {};
  const pageTable = {};
  for (const [portionKey, passages] of Object.entries(portionTable)) {
    const portion = Number(portionKey);
    const mirroredAssets = readMirroredAssets(portion);
    if (mirroredAssets && !passages.some((passage) => passage.section)) {
      throw new Error(`hizb/${portion}.json is mirrored, but that portion has no printed section`);
    }
    const pages = listPortionPages(passages, { quranAssets, cevsenUnits, mirroredAssets });
    pageTable[portion] = pages.map(({ assets, ...page }) => ({ ...page, rowCount: assets.length }));
    const assets = pages.flatMap((page) => page.assets);
    if (assets.length > 0) {
      units[portion] = assets.map((asset) => ({ ...asset, book: 'hizb', unit: portion }));
    }
  }
  return { units, pageTable };
}
