import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/Screen';
import { getPolicy } from '../../i18n/getPolicy';
import { PolicyContent } from './PolicyContent';

export function GroupRulesScreen() {
  const { i18n } = useTranslation();
  const policy = getPolicy('rules', i18n.language);
  return (
    <Screen title={policy.title}>
      <PolicyContent policy={policy} icon="people-outline" />
    </Screen>
  );
}
