import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { CLOSING_PRAYER_BAB } from '../../data/cevsenStructure';
import { describeVerse, getBabTitle } from '../../i18n/describeReading';
import { createThemedStyles, spacing } from '../../theme';
import { TitleFrame } from './TitleFrame';

/** `children` between two gold lines. */
function RuledMark({ children }) {
  const styles = useStyles();
  return (
    <View style={styles.mark}>
      <View style={styles.line} />
      <View style={styles.content}>{children}</View>
      <View style={styles.line} />
    </View>
  );
}

export function JuzStartMark({ juz }) {
  const { t } = useTranslation('reader');
  return (
    <RuledMark>
      <Badge tone="gold" icon="arrow-down" label={t('juzStart', { juz })} />
    </RuledMark>
  );
}

export function SajdaMark({ verseKey }) {
  const { t } = useTranslation('reader');
  return (
    <RuledMark>
      <Badge
        tone="gold"
        icon="arrow-up"
        label={t('sajda', { verse: describeVerse(t, verseKey) })}
      />
    </RuledMark>
  );
}

export function PageNumberMark({ madaniPage }) {
  const { t } = useTranslation('reader');
  return (
    <RuledMark>
      <AppText variant="captionStrong" color="textMuted">
        {t('books:titles.page', { count: 1, ranges: madaniPage })}
      </AppText>
    </RuledMark>
  );
}

export function BabHeading({ bab }) {
  const { t } = useTranslation('reader');
  const title = getBabTitle(t, bab);
  const starNumber = bab === CLOSING_PRAYER_BAB ? null : bab;
  return (
    <TitleFrame label={title} leftNumber={starNumber} rightNumber={starNumber}>
      <AppText variant="figure" color="primary" align="center">
        {title}
      </AppText>
    </TitleFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  mark: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginVertical: spacing.xs },
  line: { flex: 1, height: 1, backgroundColor: colors.gold },
  content: { flexShrink: 1 },
}));
