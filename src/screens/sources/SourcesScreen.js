import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { TipCard } from '../../components/TipCard';
import { listPrintedCopyPortions } from '../../data/hizbPortions';
import { FONT_SOURCES, TEXT_SOURCES } from '../../data/textSources';
import { getBookName } from '../../i18n/describeReading';
import { formatRanges } from '../../utils/indexRanges';
import { SourceRow } from './SourceRow';

function SourceSection({ title, sources, children }) {
  return (
    <Section title={title}>
      <RowGroup>
        {sources.map((source) => (
          <SourceRow key={source.id} source={source} />
        ))}
      </RowGroup>
      {children}
    </Section>
  );
}

export function SourcesScreen() {
  const { t } = useTranslation('library');
  const printedPortions = listPrintedCopyPortions();
  return (
    <Screen title={t('sources.title')}>
      <TipCard tipId="sources" message={t('sources.tip')} />
      <AppText color="textMuted">{t('sources.introduction')}</AppText>
      <SourceSection title={getBookName(t, 'quran')} sources={TEXT_SOURCES.quran} />
      <SourceSection title={getBookName(t, 'cevsen')} sources={TEXT_SOURCES.cevsen}>
        <Banner
          icon="language-outline"
          title={t('sources.modelTitle')}
          message={t('sources.modelMessage')}
        />
      </SourceSection>
      <SourceSection title={getBookName(t, 'hizb')} sources={TEXT_SOURCES.hizb}>
        {printedPortions.length > 0 && (
          <Banner
            icon="book-outline"
            title={t('needsPrintedCopy')}
            message={t('sources.printedMessage', { portions: formatRanges(printedPortions) })}
          />
        )}
      </SourceSection>
      <SourceSection title={t('sources.fonts')} sources={FONT_SOURCES} />
    </Screen>
  );
}
