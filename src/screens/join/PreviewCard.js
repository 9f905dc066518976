import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { BookBadge } from '../../components/BookBadge';
import { Card } from '../../components/Card';
import { OrnamentDivider } from '../../components/OrnamentDivider';
import { ProgressBar } from '../../components/ProgressBar';
import { getBookName } from '../../i18n/describeReading';
import { radius, spacing } from '../../theme';
import { getPercentage } from '../../utils/roundProgress';

const BADGE_SIZE = 72;

function PreviewCard({ book, title, message, children }) {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <BookBadge book={book} size={BADGE_SIZE} />
      <View>
        <AppText variant="figure" align="center" role="heading">
          {title}
        </AppText>
        <AppText variant="row" color="goldText" align="center">
          {getBookName(t, book)}
        </AppText>
      </View>
      <OrnamentDivider />
      <AppText color="textMuted" align="center">
        {message}
      </AppText>
      {children}
    </Card>
  );
}

export function GroupPreviewCard({ group }) {
  const { t } = useTranslation('groups');
  const { partCount, readCount, openPartCount } = group;
  return (
    <PreviewCard book={group.book} title={group.name} message={t(`modes.${group.mode}.hint`)}>
      <View style={styles.badges}>
        <Badge icon="people-outline" label={t('memberCount', { count: group.memberCount })} />
        {openPartCount > 0 && (
          <Badge icon="add" tone="gold" label={t('join.openParts', { count: openPartCount })} />
        )}
      </View>
      {partCount > 0 && (
        <View style={styles.progress}>
          <ProgressBar
            value={readCount / partCount}
            secondaryValue={(partCount - readCount - openPartCount) / partCount}
          />
          <AppText variant="caption" color="textMuted" align="center">
            {t('round', { number: group.roundNumber })} ·{' '}
            {t('percentage', { value: getPercentage(readCount, partCount) })}
          </AppText>
        </View>
      )}
    </PreviewCard>
  );
}

export function LiveSessionPreviewCard({ liveSession }) {
  const { t } = useTranslation('groups');
  return (
    <PreviewCard
      book={liveSession.book}
      title={t('join.liveTitle')}
      message={t('join.liveMessage')}
    />
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', borderRadius: radius.feature },
  badges: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm },
  progress: { alignSelf: 'stretch', gap: spacing.sm },
});
