import type { Feature } from '@/navigation/feature';

export type AuthParams = {
  SignIn: undefined;
  SignUp: undefined;
};

export const authFeature: Feature<AuthParams> = {
  screens: {},
};
