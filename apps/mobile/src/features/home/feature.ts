import type { Feature } from '@/navigation/feature';

export const homeFeature: Feature<object> = {
  screens: {},
};
