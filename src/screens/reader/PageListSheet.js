import { useTranslation } from 'react-i18next';

import { Section } from '../../components/Section';
import { Sheet } from '../../components/Sheet';
import { getReadingForPage, parsePageId } from '../../data/pages';
import { describePage, describeReading, getBookName } from '../../i18n/describeReading';
import { NumberGrid } from './NumberGrid';

function describeCell(t, pageId) {
  const { book, unit, index, pageNumber, madaniPage } = parsePageId(pageId);
  const label = describePage(t, pageId).title;
  if (book === 'cevsen') {
    const text = unit === 'closing' ? t('pages.closing') : index;
    return { sectionTitle: getBookName(t, book), label, text };
  }
  return {
    sectionTitle: describeReading(t, getReadingForPage(pageId)).title,
    label,
    text: pageNumber,
    caption: madaniPage && t('pages.madaniPage', { madaniPage }),
  };
}

/** Every page of the reading, grouped by juz or portion. */
export function PageListSheet({ pageIds, pageIndex, onSelect, onClose }) {
  const { t } = useTranslation('reader');
  const cells = pageIds.map((pageId, index) => ({
    ...describeCell(t, pageId),
    id: index,
    isChecked: index === pageIndex,
  }));
  const sectionTitles = [...new Set(cells.map(({ sectionTitle }) => sectionTitle))];
  return (
    <Sheet isVisible title={t('pages.jump')} onClose={onClose}>
      {sectionTitles.map((title) => (
        <Section key={title} title={title}>
          <NumberGrid
            cells={cells.filter(({ sectionTitle }) => sectionTitle === title)}
            cellRole="radio"
            onPress={onSelect}
          />
        </Section>
      ))}
    </Sheet>
  );
}
