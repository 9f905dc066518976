import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { FeatureCard } from '../../components/FeatureCard';
import { useContinueTarget } from '../../hooks/reading/useContinueTarget';
import { describePage, describeReading } from '../../i18n/describeReading';

/** Home's focal card: the last position, else the user's next part, else the Library. */
export function ContinueCard() {
  const { t } = useTranslation('reader');
  const navigation = useNavigation();
  const target = useContinueTarget();

  if (!target) {
    return (
      <FeatureCard
        eyebrow={t('continue.libraryEyebrow')}
        title={t('continue.libraryTitle')}
        subtitle={t('continue.librarySubtitle')}
        actionLabel={t('continue.libraryAction')}
        onPress={() => navigation.navigate('Library')}
      />
    );
  }
  const { reading, source, name, startPageId } = target;
  const { title, detail } = startPageId
    ? describePage(t, startPageId)
    : describeReading(t, reading);
  return (
    <FeatureCard
      eyebrow={t(startPageId ? 'continue.resume' : 'continue.next')}
      title={title}
      subtitle={[detail, name].filter(Boolean).join(' · ')}
      actionLabel={t('continue.read')}
      onPress={() => navigation.navigate('Reader', { reading, source, startPageId })}
    />
  );
}
