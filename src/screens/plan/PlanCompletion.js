import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { FeatureCard } from '../../components/FeatureCard';
import { describeReading } from '../../i18n/describeReading';

export function PlanCompletion({ book }) {
  const { t } = useTranslation('plans');
  const navigation = useNavigation();
  const reading = { book, unit: 'closing', indexes: [] };
  return (
    <FeatureCard
      eyebrow={t('complete.title')}
      title={t('complete.blessing')}
      subtitle={t(`complete.${book}`)}
      actionLabel={describeReading(t, reading).title}
      onPress={() => navigation.navigate('Reader', { reading, source: { type: 'lookup' } })}
    />
  );
}
