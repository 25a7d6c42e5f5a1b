import type { MailContent } from '../../mail/render-mail';
import type { Settings } from '../../settings';
import { CODE_LIFETIMES } from '@porchlight/contract/codes';
import { DAY } from '@porchlight/contract/limits';
import { buildAppLink } from '../app-links/app-link';

type Invitation = { to: string; senderName: string; homeName: string; code: string };

export function buildInvitationMail(settings: Settings, { to, senderName, homeName, code }: Invitation): MailContent {
  return {
    to,
    subject: `${senderName} invited you to ${homeName} on Porchlight`,
    heading: `Join ${homeName}`,
    paragraphs: [
      `${senderName} invited you to their home on Porchlight. You can switch its lights and outlets, run scenes and get its alerts.`,
      `Open this link on your phone or tablet. It works once, within ${CODE_LIFETIMES.invitation / DAY} days.`,
    ],
    action: {
      label: 'Accept the invitation',
      url: buildAppLink(settings, 'invitation', code),
    },
    code: { label: 'Or sign in to the app and type this invitation code:', value: code },
    footer: 'Whoever has the code can join, so do not forward this e-mail. If you do not know the sender, you can ignore it.',
  };
}
