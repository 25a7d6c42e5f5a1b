import type { Feature } from '@/navigation/feature';
import { ActivityScreen } from './activity-screen';

export const activityFeature: Feature<object> = {
  tab: ActivityScreen,
  screens: {},
};
