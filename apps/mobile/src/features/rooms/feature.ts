import type { Feature } from '@/navigation/feature';

export type RoomsParams = {
  Rooms: undefined;
};

export const roomsFeature: Feature<RoomsParams> = {
  screens: {},
};
