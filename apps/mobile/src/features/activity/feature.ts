import type { Feature } from '@/navigation/feature';

export const activityFeature: Feature<object> = {
  screens: {},
};
