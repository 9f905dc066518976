import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ChipGroup } from '../../components/ChipGroup';
import { Emblem } from '../../components/Emblem';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { useCounterActions } from '../../hooks/reading/useCounterActions';
import { useCounters } from '../../hooks/reading/useCounters';
import { describePrintedCopy } from '../../i18n/describeReading';
import { showErrorToast } from '../../i18n/showErrorToast';
import { spacing } from '../../theme';
import { RepeatCounter } from './RepeatCounter';

const EMBLEM_SIZE = 96;

function SectionCounter({ printedCopy: { key: passageId, repeatTargets } }) {
  const { t } = useTranslation('reader');
  const { setCounterTarget } = useCounterActions();
  const counter = useCounters().get(passageId) ?? { passageId, count: 0, target: repeatTargets[0] };
  return (
    <RepeatCounter counter={counter} title={t('counter.repeatCount', { count: counter.target })}>
      {repeatTargets.length > 1 && (
        <ChipGroup
          label={t('counter.target')}
          options={repeatTargets.map((value) => ({ value, label: String(value) }))}
          value={counter.target}
          onChange={(target) => setCounterTarget(passageId, target).catch(showErrorToast)}
        />
      )}
    </RepeatCounter>
  );
}

/** Stands in for text that the build lacks: what to read in the book, and where to stop. */
export function PrintedCopyPage({ printedCopy }) {
  const { t } = useTranslation('reader');
  const { title, start, end } = describePrintedCopy(t, printedCopy);
  return (
    <View style={styles.page}>
      <View style={styles.introduction}>
        <Emblem size={EMBLEM_SIZE} />
        <AppText variant="title" align="center" role="heading">
          {title}
        </AppText>
        <AppText color="textMuted" align="center">
          {t('printedCopy.message')}
        </AppText>
      </View>
      {printedCopy.repeatTargets.length > 0 && <SectionCounter printedCopy={printedCopy} />}
      <RowGroup>
        <ListRow icon="play-outline" title={start} subtitle={t('printedCopy.start')} />
        <ListRow icon="flag-outline" tone="gold" title={end} subtitle={t('printedCopy.end')} />
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { gap: spacing.lg, paddingTop: spacing.md },
  introduction: { alignItems: 'center', gap: spacing.sm },
});
