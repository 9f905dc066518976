import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { StarBadge } from '../../components/StarBadge';
import { useIdentity } from '../../hooks/useIdentity';
import { formatTimestampRange } from '../../i18n/formatCalendarDate';
import { getMemberName } from '../../i18n/getMemberName';
import { createThemedStyles, spacing } from '../../theme';
import { formatRanges } from '../../utils/indexRanges';
import { getPartsReading } from '../../utils/roundProgress';

function ReaderRow({ reader: { member, indexes }, book }) {
  const { t } = useTranslation('organiser');
  const { userId } = useIdentity();
  const parts = t(`books:titles.${getPartsReading(book, indexes).unit}`, {
    count: indexes.length,
    ranges: formatRanges(indexes),
  });
  if (!member) {
    return <ListRow title={t('history.formerMembers')} subtitle={parts} icon="person-outline" />;
  }
  const isOwn = member.userId === userId;
  const name = getMemberName(t, member);
  return (
    <ListRow
      title={isOwn ? t('you') : name}
      subtitle={parts}
      leading={<Avatar name={name} isOwn={isOwn} />}
    />
  );
}

/** A completed round, which expands to show who read what. */
export function RoundCard({ round, book, isInitiallyExpanded, onShare }) {
  const { t, i18n } = useTranslation('organiser');
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);

  return (
    <Card style={styles.card}>
      <ListRow
        title={t('round', { number: round.number })}
        subtitle={formatTimestampRange(i18n.language, round.startedAt, round.completedAt)}
        leading={<StarBadge label={round.number} />}
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textMuted" />}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <View style={styles.readers}>
          {round.readers.map((reader) => (
            <ReaderRow key={reader.indexes[0]} reader={reader} book={book} />
          ))}
          <Button
            label={t('completion.share')}
            icon="image-outline"
            variant="secondary"
            onPress={onShare}
          />
        </View>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: 0, paddingVertical: 0 },
  readers: { paddingBottom: spacing.lg, borderTopWidth: 1, borderTopColor: colors.border },
}));
