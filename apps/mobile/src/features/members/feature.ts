import type { Feature } from '@/navigation/feature';

export type MembersParams = {
  Members: undefined;
  Invitation: { code?: string } | undefined;
};

export const membersFeature: Feature<MembersParams> = {
  screens: {},
};
