import type { Feature } from '@/navigation/feature';
import { RoomsScreen } from './rooms-screen';

export type RoomsParams = {
  Rooms: undefined;
};

export const roomsFeature: Feature<RoomsParams> = {
  screens: {
    Rooms: { component: RoomsScreen, access: 'owner', path: 'rooms' },
  },
};
