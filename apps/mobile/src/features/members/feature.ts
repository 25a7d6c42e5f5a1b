import type { Feature } from '@/navigation/feature';
import { InvitationScreen } from './invitation-screen';
import { MembersScreen } from './members-screen';

export type MembersParams = {
  Members: undefined;
  Invitation: { code?: string; precedesHubSetup?: true } | undefined;
};

export const membersFeature: Feature<MembersParams> = {
  screens: {
    Members: { component: MembersScreen, access: 'owner', path: 'members' },
    Invitation: { component: InvitationScreen, access: 'public', path: 'invitation' },
  },
};
