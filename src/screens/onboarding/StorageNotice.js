import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';

export function StorageNotice() {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  return (
    <Section title={t('onboarding.storage.title')}>
      <AppText>{t('onboarding.storage.message')}</AppText>
      <RowGroup>
        <ListRow
          title={t('settings.privacy')}
          icon="shield-checkmark-outline"
          hasChevron
          onPress={() => navigation.navigate('Privacy')}
        />
        <ListRow
          title={t('settings.groupRules')}
          icon="people-outline"
          hasChevron
          onPress={() => navigation.navigate('GroupRules')}
        />
      </RowGroup>
    </Section>
  );
}
