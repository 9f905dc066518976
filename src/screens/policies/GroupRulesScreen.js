import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/Screen';
import { TipCard } from '../../components/TipCard';
import { getPolicy } from '../../i18n/getPolicy';
import { PolicyContent } from './PolicyContent';

export function GroupRulesScreen() {
  const { t, i18n } = useTranslation('organiser');
  const policy = getPolicy('rules', i18n.language);
  return (
    <Screen title={policy.title}>
      <TipCard tipId="rules" message={t('policies.rulesTip')} />
      <PolicyContent policy={policy} icon="people-outline" />
    </Screen>
  );
}
