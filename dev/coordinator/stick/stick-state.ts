import type { Air, Descriptor } from '../air-types';
import type { Bytes } from './bytes';
import type { Flash } from './flash';
import type { Network } from './network';

export type StickState = {
  flash: Flash;
  air: Air;
  /** Set while the stick runs its network. */
  network?: Network;
  descriptors: Descriptor[];
  indicate: (command: number, parts: Bytes) => void;
};
