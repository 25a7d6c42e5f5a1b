import type { Feature } from '@/navigation/feature';
import { LINKED_SERVICES_PATH } from '@porchlight/contract/links';
import { LinkedServicesScreen } from './linked-services-screen';

export type LinksParams = {
  LinkedServices: undefined;
};

export const linksFeature: Feature<LinksParams> = {
  screens: {
    LinkedServices: { component: LinkedServicesScreen, access: 'owner', path: LINKED_SERVICES_PATH },
  },
};
