import type { Feature } from '@/navigation/feature';

export type AccountParams = {
  Account: undefined;
  ForgotPassword: { email?: string } | undefined;
};

export const accountFeature: Feature<AccountParams> = {
  screens: {},
};
