import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { ListRow } from '../../components/ListRow';
import { ProgressBar } from '../../components/ProgressBar';
import { Section } from '../../components/Section';
import { getMemberName } from '../../i18n/getMemberName';
import { COMPACT_FONT_SCALE, sizes, spacing } from '../../theme';
import { ExpandableRows } from '../plan/ExpandableRows';

const INITIAL_ROW_COUNT = 8;

function MemberRow({ member }) {
  const { t } = useTranslation('plans');
  const { isOwn, planDays, dayReached } = member;
  const name = getMemberName(t, member);
  const title = isOwn ? t('you') : name;
  const planName = t('hizb.planName', { days: planDays });
  const progressLabel = t('day.progress', { day: dayReached, dayCount: planDays });
  return (
    <ListRow
      accessible
      aria-label={`${title}, ${planName}, ${progressLabel}`}
      leading={<Avatar name={name} isOwn={isOwn} />}
      title={title}
      subtitle={planName}
      trailing={
        <View style={styles.progress}>
          <AppText variant="captionStrong" align="right" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {dayReached > 0 ? t('day.number', { day: dayReached }) : '–'}
          </AppText>
          <ProgressBar value={dayReached / planDays} />
        </View>
      }
    />
  );
}

export function HizbMembers({ members }) {
  const { t } = useTranslation('plans');
  return (
    <Section title={t('hizb.members')}>
      <ExpandableRows
        items={members}
        initialCount={INITIAL_ROW_COUNT}
        renderItem={(member) => <MemberRow key={member.userId} member={member} />}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  progress: { minWidth: sizes.touchTarget + spacing.xl, gap: spacing.xs },
});
