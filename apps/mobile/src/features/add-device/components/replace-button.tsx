import type { Device } from '@porchlight/contract/devices';
import { deviceRoutes } from '@porchlight/contract/devices';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, confirm, toast } from '@/components/ui';
import { useWrite } from '@/lib/api/hooks';

export function ReplaceButton({ newDevice, oldDevice }: { newDevice: Device; oldDevice: Device }) {
  const { t } = useTranslation('addDevice');
  const navigation = useNavigation();
  const replaceDevice = useWrite(deviceRoutes.replace, {
    refreshesHome: true,
    onSuccess({ name }) {
      toast.success(t('replace.done', { name }));
      if (navigation.isFocused())
        navigation.goBack();
    },
  });

  async function confirmReplace() {
    const confirmed = await confirm({
      title: t('replace.question', { name: oldDevice.name }),
      message: t('replace.message', { product: newDevice.name }),
      confirmLabel: t('replace.confirm'),
    });
    if (confirmed) {
      replaceDevice.mutate({
        params: { id: oldDevice.id },
        body: { withDeviceId: newDevice.id },
      });
    }
  }

  return <Button compact label={t('replace.use')} aria-label={t('replace.useLabel', { name: newDevice.name })} loading={replaceDevice.isPending} onPress={confirmReplace} />;
}
