import { alertRoutes, SENSOR_TYPES } from '@porchlight/contract/alerts';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { confirm, toast } from '@/components/ui';
import { call } from '@/lib/api/call';
import { refreshAccount } from '@/lib/sync';
import { getSnapshot } from '@/stores/home-store';
import { useSession } from '@/stores/session-store';
import { listAwayWarnings } from './away-warnings';

/** Returns a function to call once the mode has become Away. It shows nothing when there is nothing to warn of. */
export function useAwayNotice(): () => Promise<void> {
  const { t } = useTranslation('notifications');
  const navigation = useNavigation();

  return async function showAwayNotice() {
    const { devices, hub } = getSnapshot();
    const sensors = devices.filter(device => SENSOR_TYPES.includes(device.type));
    if (sensors.length === 0)
      return;
    // The address may have been confirmed in a browser since the account was last read.
    const [settings] = await Promise.all([
      call(alertRoutes.readSettings).catch(() => null),
      refreshAccount(),
    ]);
    const warnings = listAwayWarnings(sensors, hub, settings);
    const needsConfirmation = settings?.email && useSession.getState().account?.user.emailConfirmed === false;

    if (needsConfirmation) {
      const message = [
        t('away.unconfirmedHint'),
        ...warnings,
      ].join('\n\n');
      if (await confirm({
        title: t('away.unconfirmed'),
        message,
        confirmLabel: t('away.confirm'),
        cancelLabel: t('away.later'),
      })) {
        navigation.navigate('ConfirmEmail');
      }
    }
    else if (warnings.length > 0) {
      toast.error(t('away.title'), warnings.join('\n'));
    }
  };
}
