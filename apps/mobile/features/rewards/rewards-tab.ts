import { router, useLocalSearchParams } from 'expo-router';

export const REWARDS_TABS = ['gifts', 'orders', 'history'] as const;
type RewardsTab = (typeof REWARDS_TABS)[number];

export function useRewardsTab(): RewardsTab {
  const params = useLocalSearchParams();
  return REWARDS_TABS.find((tab) => tab === params.tab) ?? 'gifts';
}

export function selectRewardsTab(tab: RewardsTab): void {
  router.setParams({ tab });
}
