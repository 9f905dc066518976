import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { BookBadge } from '../../components/BookBadge';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { getBookName } from '../../i18n/describeReading';
import { sizes, spacing } from '../../theme';

function Availability({ group: { book, openPartCount } }) {
  const { t } = useTranslation('organiser');
  if (book === 'hizb') return <Badge icon="calendar-outline" label={t('discover.ownPlan')} />;
  if (openPartCount > 0) {
    return <Badge icon="add" label={t(`discover.openCount.${book}`, { count: openPartCount })} />;
  }
  return (
    <AppText variant="captionStrong" color="textMuted">
      {t('discover.noOpenParts')}
    </AppText>
  );
}

export function DiscoverRow({ group, onPress }) {
  const { t } = useTranslation('organiser');
  return (
    <Card onPress={onPress} style={styles.card}>
      <BookBadge book={group.book} />
      <View style={styles.texts}>
        <AppText variant="row">{group.name}</AppText>
        <AppText variant="caption" color="textMuted">
          {`${getBookName(t, group.book)} · ${t('memberCount', { count: group.memberCount })}`}
        </AppText>
        <View style={styles.badges}>
          <Availability group={group} />
          {group.isMember && <Badge tone="gold" icon="checkmark" label={t('discover.joined')} />}
        </View>
      </View>
      <Icon name="chevron-forward" color="textMuted" size={sizes.iconSmall + 2} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  texts: { flex: 1 },
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
    marginTop: spacing.xs,
  },
});
