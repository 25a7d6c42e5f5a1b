import type { MailContent } from '../../mail/render-mail';
import type { Settings } from '../../settings';
import type { AccountCodePurpose } from './tables';
import { CODE_LIFETIMES } from '@porchlight/contract/codes';
import { HOUR, MINUTE } from '@porchlight/contract/limits';
import { buildAppLink } from '../app-links/app-link';

type MailTemplate = Omit<MailContent, 'to'>;

export const CONFIRMATION_PAGE_PATH = '/confirm-email';

const CODE_LABEL = 'Or type this code into the app:';

// Anyone can sign up with any address, so these messages contain no text that a user wrote.
export const CODE_MAIL_BUILDERS: Record<AccountCodePurpose, (settings: Settings, code: string) => MailTemplate> = {
  passwordReset: (settings, code) => ({
    subject: 'Reset your Porchlight password',
    heading: 'Reset your password',
    paragraphs: [`Open this link on your phone or tablet to choose a new password. It works once, within ${CODE_LIFETIMES.passwordReset / MINUTE} minutes.`],
    action: {
      label: 'Choose a new password',
      url: buildAppLink(settings, 'reset-password', code),
    },
    code: { label: CODE_LABEL, value: code },
    footer: 'If you did not ask for this, you can ignore it. Your password stays as it is.',
  }),
  emailConfirmation: (settings, code) => ({
    subject: 'Confirm your e-mail address',
    heading: 'Is this your address?',
    paragraphs: [`Confirm it, and Porchlight can e-mail you when something happens at home. The link works for ${CODE_LIFETIMES.emailConfirmation / HOUR} hours.`],
    action: { label: 'Confirm my address', url: `${settings.PUBLIC_URL}${CONFIRMATION_PAGE_PATH}?code=${code}` },
    code: { label: CODE_LABEL, value: code },
    footer: 'If you did not sign up for Porchlight, you can ignore this. No alerts will be sent to you.',
  }),
  emailChange: (_settings, code) => ({
    subject: 'Your code to change your Porchlight address',
    heading: 'Is this your new address?',
    paragraphs: [`Once you enter the code, you sign in with this address and your alerts come here. It works once, within ${CODE_LIFETIMES.emailChange / MINUTE} minutes.`],
    code: { label: 'Type this code into the app:', value: code },
    footer: 'If you did not ask for this, you can ignore it. Nothing changes without the code.',
  }),
};

// The new address is left out, because someone else may now read the previous mailbox.
export const EMAIL_CHANGED_MAIL: MailTemplate = {
  subject: 'Your Porchlight address was changed',
  heading: 'Your e-mail address was changed',
  paragraphs: ['Your account now has another address, which you use to sign in. Alerts and password reset links no longer come here.'],
  footer: 'If this was not you, someone knows your password. In the app, change the address back and then reset the password. If you are signed out, contact whoever runs your Porchlight service.',
};

const SIGNED_OUT_NOTICE = 'Your other phones and tablets have been signed out. Sign in on them with the new password.';
const RECOVERY_ADVICE = 'If this was not you, choose “Forgot password?” in the app now to take your account back.';

export const PASSWORD_CHANGED_MAIL: MailTemplate = {
  subject: 'Your Porchlight password was changed',
  heading: 'Your password was changed',
  paragraphs: [
    SIGNED_OUT_NOTICE,
    'If you linked Alexa, Google or IFTTT, they stay linked. If someone else knew your old password, unlink them in Settings, under Linked services.',
  ],
  footer: RECOVERY_ADVICE,
};

export const PASSWORD_RESET_MAIL: MailTemplate = {
  subject: 'Your Porchlight password was reset',
  heading: 'Your password was reset',
  paragraphs: [
    SIGNED_OUT_NOTICE,
    'If you had linked Alexa, Google or IFTTT, they are now unlinked. You can link them again in Settings, under Linked services.',
    'Invitations that you sent and nobody has accepted no longer work. If you own a home, open Members in Settings to resend them, and check that you know everyone there.',
  ],
  footer: RECOVERY_ADVICE,
};
