import type { Feature } from '@/navigation/feature';
import { AccountScreen } from './account-screen';
import { ChangeEmailScreen } from './change-email-screen';
import { ChangePasswordScreen } from './change-password-screen';
import { ConfirmEmailScreen } from './confirm-email-screen';
import { DeleteAccountScreen } from './delete-account-screen';
import { ForgotPasswordScreen } from './forgot-password-screen';
import { ResetPasswordScreen } from './reset-password-screen';

export type AccountParams = {
  Account: undefined;
  ChangeEmail: undefined;
  ChangePassword: undefined;
  ConfirmEmail: undefined;
  DeleteAccount: undefined;
  ForgotPassword: { email?: string } | undefined;
  ResetPassword: { code?: string } | undefined;
};

export const accountFeature: Feature<AccountParams> = {
  screens: {
    Account: { component: AccountScreen, access: 'user', path: 'account' },
    ChangeEmail: { component: ChangeEmailScreen, access: 'user', path: 'change-email' },
    ChangePassword: { component: ChangePasswordScreen, access: 'user', path: 'change-password' },
    ConfirmEmail: { component: ConfirmEmailScreen, access: 'user', path: 'confirm-email' },
    DeleteAccount: { component: DeleteAccountScreen, access: 'user', path: 'delete-account' },
    ForgotPassword: { component: ForgotPasswordScreen, access: 'public', path: 'forgot-password' },
    ResetPassword: { component: ResetPasswordScreen, access: 'public', path: 'reset-password' },
  },
};
