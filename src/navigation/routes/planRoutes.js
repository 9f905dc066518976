import { PlanScreen } from '../../screens/plan/PlanScreen';
import { PlanSetupScreen } from '../../screens/planSetup/PlanSetupScreen';

export const planRoutes = {
  PlanSetup: { component: PlanSetupScreen },
  Plan: { component: PlanScreen },
};
