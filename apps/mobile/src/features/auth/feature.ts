import type { Feature } from '@/navigation/feature';
import { SignInScreen } from './sign-in-screen';
import { SignUpScreen } from './sign-up-screen';

export type AuthParams = {
  SignIn: undefined;
  SignUp: undefined;
};

export const authFeature: Feature<AuthParams> = {
  screens: {
    SignIn: { component: SignInScreen, access: 'signedOut', path: 'sign-in' },
    SignUp: { component: SignUpScreen, access: 'signedOut', path: 'sign-up' },
  },
};
