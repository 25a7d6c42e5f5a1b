import type { Membership } from '@porchlight/contract/members';
import { MINUTE } from '@porchlight/contract/limits';
import { useTranslation } from 'react-i18next';
import { IconDisc, Row } from '@/components/ui';
import { Avatar } from '@/features/account/components/avatar';
import { formatInZone, useServerNow } from '@/lib/time';
import { useHome } from '@/stores/home-store';

type RowProps = { member: Membership; disabled: boolean; onPress?: () => void };

export function MemberRow({ member, isSelf, ...props }: RowProps & { isSelf: boolean }) {
  const { t } = useTranslation('members');
  const name = member.displayName ?? member.invitedEmail;
  return (
    <Row
      leading={<Avatar name={name} />}
      label={isSelf
        ? t('self', { name })
        : name}
      detail={member.invitedEmail}

      {...props}
    />
  );
}

export function InvitationRow({ member: { invitedEmail, expiresAt }, ...props }: RowProps) {
  const { t } = useTranslation('members');
  const { timeZone } = useHome();
  const now = useServerNow(MINUTE);
  const isValid = expiresAt !== null && Date.parse(expiresAt) > now;
  return (
    <Row
      leading={<IconDisc size={40} icon={isValid ? 'email-outline' : 'email-alert-outline'} tone={isValid ? 'info' : 'warning'} />}
      label={invitedEmail}
      detail={isValid
        ? t('validUntil', {
            date: formatInZone(expiresAt, timeZone, 'D MMMM'),
          })
        : t('expired')}
      {...props}
    />
  );
}
