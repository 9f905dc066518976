import { useTranslation } from 'react-i18next';

import { Section } from '../../components/Section';
import { Sheet } from '../../components/Sheet';
import { getReadingForPage, parsePageId } from '../../data/pages';
import { describePage, describeReading, getBookName } from '../../i18n/describeReading';
import { NumberGrid } from './NumberGrid';

// A longer reading lists the pages of the current juz or portion only, and then the other units.
const MAX_EXPANDED_SECTION_COUNT = 3;

/** Returns `{ title, number, cells }` per juz or portion; the Cevşen is one section. */
function listSections(t, pageIds, pageIndex) {
  const sections = new Map();
  pageIds.forEach((pageId, id) => {
    const { book, unit, index, pageNumber, madaniPage } = parsePageId(pageId);
    const isCevsen = book === 'cevsen';
    const number = isCevsen ? 0 : index;
    if (!sections.has(number)) {
      const title = isCevsen
        ? getBookName(t, book)
        : describeReading(t, getReadingForPage(pageId)).title;
      sections.set(number, { title, number, cells: [] });
    }
    const text = { bab: index, closing: t('pages.closing') }[unit] ?? pageNumber;
    sections.get(number).cells.push({ id, pageId, text, madaniPage, isChecked: id === pageIndex });
  });
  return [...sections.values()];
}

/** Jumps to a page of the reading. `onSelect` receives its index in `pageIds`. */
export function PageListSheet({ pageIds, pageIndex, onSelect, onClose }) {
  const { t } = useTranslation('reader');
  const sections = listSections(t, pageIds, pageIndex);
  const isCollapsed = sections.length > MAX_EXPANDED_SECTION_COUNT;
  const isCurrent = ({ cells }) => cells.some(({ isChecked }) => isChecked);

  const labelPageCell = (cell) => ({
    ...cell,
    label: describePage(t, cell.pageId).title,
    caption: cell.madaniPage && t('pages.madaniPage', { madaniPage: cell.madaniPage }),
  });
  const createSectionCell = (section) => ({
    id: section.cells[0].id,
    text: section.number,
    label: section.title,
    isChecked: isCurrent(section),
  });

  return (
    <Sheet isVisible title={t('pages.jump')} onClose={onClose}>
      {(isCollapsed ? sections.filter(isCurrent) : sections).map(({ title, cells }) => (
        <Section key={title} title={title}>
          <NumberGrid cells={cells.map(labelPageCell)} cellRole="radio" onPress={onSelect} />
        </Section>
      ))}
      {isCollapsed && (
        <Section title={t(`pages.jumpToUnit.${parsePageId(pageIds[0]).unit}`)}>
          <NumberGrid cells={sections.map(createSectionCell)} cellRole="radio" onPress={onSelect} />
        </Section>
      )}
    </Sheet>
  );
}
