import type { Service, ServiceStatus } from '@porchlight/contract/links';
import type { IconName, Tone } from '@/components/ui';
import { SERVICE_NAMES } from '@porchlight/contract/links';
import { useTranslation } from 'react-i18next';
import { Button, Row } from '@/components/ui';
import { formatInZone } from '@/lib/time';
import { useHome } from '@/stores/home-store';
import { useServiceLink } from '../use-service-link';

const ICONS: Record<Service, { icon: IconName; tone: Tone }> = {
  alexa: { icon: 'microphone-outline', tone: 'info' },
  google: { icon: 'google-assistant', tone: 'voice' },
  ifttt: { icon: 'transit-connection-variant', tone: 'warning' },
};

export function ServiceRow({ status: { service, linkUrl, link }, disabled }: { status: ServiceStatus; disabled: boolean }) {
  const { t } = useTranslation('links');
  const { timeZone } = useHome();
  const { startLinking, confirmUnlink, isBusy } = useServiceLink(service);
  const name = SERVICE_NAMES[service];
  const rowProps = { ...ICONS[service], label: name };
  const buttonProps = { compact: true, disabled, loading: isBusy };

  if (link?.status === 'linked') {
    return (
      <Row
        {...rowProps}
        detail={linkUrl
          ? t('status.linked', {
              date: formatInZone(link.linkedAt, timeZone, 'D MMM YYYY'),
            })
          : t('status.notConfigured')}
        trailing={<Button {...buttonProps} variant="secondary" label={t('unlink.button')} aria-label={t('unlink.label', { name })} onPress={() => void confirmUnlink()} />}
      />
    );
  }
  if (!linkUrl)
    return <Row {...rowProps} tone="neutral" detail={t('status.notConfigured')} />;
  return (
    <Row
      {...rowProps}
      detail={t('status.notLinked')}
      trailing={<Button {...buttonProps} label={t('link.button')} aria-label={t('link.label', { name })} onPress={() => startLinking(linkUrl)} />}
    />
  );
}
