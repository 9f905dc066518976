import { DiscoverScreen } from '../../screens/discover/DiscoverScreen';
import { RoundHistoryScreen } from '../../screens/history/RoundHistoryScreen';
import { GroupRulesScreen } from '../../screens/policies/GroupRulesScreen';
import { PrivacyScreen } from '../../screens/policies/PrivacyScreen';

export const organiserRoutes = {
  Discover: { component: DiscoverScreen },
  RoundHistory: { component: RoundHistoryScreen },
  Privacy: { component: PrivacyScreen },
  GroupRules: { component: GroupRulesScreen },
};
