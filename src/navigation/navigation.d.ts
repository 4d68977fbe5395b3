import type { PlannerParamList, SignInParamList, TabParamList } from './types';

declare global {
  namespace ReactNavigation {
    interface RootParamList extends PlannerParamList, SignInParamList, TabParamList {}
  }
}
