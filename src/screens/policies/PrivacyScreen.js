import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { TipCard } from '../../components/TipCard';
import { getPolicy } from '../../i18n/getPolicy';
import { showErrorToast } from '../../i18n/showErrorToast';
import { useServices } from '../../runtime/RuntimeContext';
import { PolicyContent } from './PolicyContent';

export function PrivacyScreen() {
  const { t, i18n } = useTranslation('organiser');
  const { apiUrl } = useServices();
  const policy = getPolicy('privacy', i18n.language);

  // The operator's details are server settings, so only the web page has them.
  const openContactDetails = () =>
    Linking.openURL(`${apiUrl}/privacy?lang=${i18n.language}#contact`).catch(showErrorToast);

  return (
    <Screen title={policy.title}>
      <TipCard tipId="privacy" message={t('policies.privacyTip')} />
      <PolicyContent policy={policy} icon="shield-checkmark-outline" />
      <RowGroup>
        <ListRow
          role="link"
          title={t('policies.contact')}
          subtitle={t('policies.contactHint')}
          icon="mail-outline"
          hasChevron
          onPress={openContactDetails}
        />
      </RowGroup>
    </Screen>
  );
}
