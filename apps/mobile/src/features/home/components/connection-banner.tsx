import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, Notice } from '@/components/ui';
import { useTimestampText } from '@/lib/time';
import { useConnection } from '@/stores/connection-store';
import { useHomeCache, useIsOwner, useSnapshot } from '@/stores/home-store';

type BannerProps = { className?: string };

function CachedNotice({ cause, className }: BannerProps & { cause: 'phoneOffline' | 'serverUnreachable' }) {
  const { t } = useTranslation('home');
  const time = useTimestampText(useHomeCache(cache => cache.snapshot.home && cache.currentAt));
  return (
    <Notice
      className={className}
      icon={cause === 'phoneOffline'
        ? 'wifi-off'
        : 'cloud-off-outline'}
      title={t(`banner.${cause}`)}
      detail={time && t('banner.asOf', { time })}
    />
  );
}

function HubOfflineNotice({ className }: BannerProps) {
  const { t } = useTranslation('home');
  const time = useTimestampText(useSnapshot(snapshot => snapshot.hub?.lastSeen));
  return <Notice className={className} icon="router-wireless-off" title={t('banner.hubOffline')} detail={t('banner.hubOfflineHint', { time })} />;
}

function NoHubNotice({ className }: BannerProps) {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  return (
    <Notice
      className={className}
      tone="info"
      icon="router-wireless"
      title={t('banner.noHub')}
      detail={t(isOwner ? 'banner.noHubOwner' : 'banner.noHubMember')}
      action={isOwner && <Button compact label={t('banner.setUp')} onPress={() => navigation.navigate('HubSetup')} />}
    />
  );
}

/** Says why devices cannot be controlled, for as long as they cannot. */
export function ConnectionBanner({ className }: BannerProps) {
  const { t } = useTranslation('home');
  const connection = useConnection();
  switch (connection) {
    case 'live':
    case 'connecting':
      return null;
    case 'phoneOffline':
    case 'serverUnreachable':
      return <CachedNotice className={className} cause={connection} />;
    case 'hubOffline':
      return <HubOfflineNotice className={className} />;
    case 'noHub':
      return <NoHubNotice className={className} />;
    case 'radioDown':
      return <Notice className={className} icon="usb-flash-drive-outline" title={t('banner.radioDown')} detail={t('banner.radioDownHint')} />;
  }
}
