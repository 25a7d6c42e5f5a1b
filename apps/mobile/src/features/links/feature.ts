import type { Feature } from '@/navigation/feature';

export type LinksParams = {
  LinkedServices: undefined;
};

export const linksFeature: Feature<LinksParams> = {
  screens: {},
};
