import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../components/Icon';
import { ProgressCard } from '../../components/ProgressCard';
import { describeParts } from '../../i18n/describeParts';
import { sizes } from '../../theme';
import { getPercentage } from '../../utils/roundProgress';

function describeStatus(t, group) {
  const round = t('round', { number: group.roundNumber });
  const openCount = group.partCount - group.readCount - group.claimedCount;
  if (group.myClaimedIndexes.length > 0) {
    const part = describeParts(t, group.book, group.myClaimedIndexes).inlineTitle;
    return t('card.yourPart', { round, part });
  }
  if (group.readCount === group.partCount) return t('card.complete', { round });
  return openCount > 0
    ? t('card.open', { round, count: openCount })
    : t('card.beingRead', { round });
}

export function GroupCard({ group }) {
  const { t } = useTranslation('groups');
  const navigation = useNavigation();
  return (
    <ProgressCard
      book={group.book}
      title={group.name}
      subtitle={describeStatus(t, group)}
      value={group.readCount / group.partCount}
      secondaryValue={group.claimedCount / group.partCount}
      badge={
        group.isPending && <Icon name="time-outline" color="textMuted" size={sizes.iconSmall} />
      }
      progressLabel={t('percentage', { value: getPercentage(group.readCount, group.partCount) })}
      onPress={() => navigation.navigate('Board', { groupId: group.id })}
    />
  );
}
