import type { Device } from '@porchlight/contract/devices';
import { deviceRoutes } from '@porchlight/contract/devices';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { DEVICE_ICONS } from '@/components/art/device-icons';
import { Button, Row, RowGroup, Sheet, Text, toast } from '@/components/ui';
import { describeRule, describeTimer } from '@/features/automations/descriptions';
import { useWrite } from '@/lib/api/hooks';
import { useCanControl } from '@/stores/connection-store';
import { useSnapshot } from '@/stores/home-store';
import { findDeviceReferences } from '../device-references';

type DeleteDeviceSheetProps = { device: Device; onReplace: () => void; onClose: () => void };

export function DeleteDeviceSheet({ device, onReplace, onClose }: DeleteDeviceSheetProps) {
  const { t } = useTranslation(['devices', 'common']);
  const navigation = useNavigation();
  const canPair = useCanControl();
  const snapshot = useSnapshot(current => current);
  const deleteDevice = useWrite(deviceRoutes.remove, {
    refreshesHome: true,
    onSuccess() {
      toast.success(t('delete.done', { name: device.name }));
      if (navigation.isFocused())
        navigation.goBack();
    },
  });

  const { scenes, timers, rules, remotes } = findDeviceReferences(device.id, snapshot);
  const hasReferences = [scenes, timers, rules, remotes].some(references => references.length > 0);
  const describeEffect = (kind: 'scene' | 'automation' | 'remote', isRequired: boolean) => t(`delete.${kind}.${isRequired ? 'required' : 'optional'}`);

  const footer = (
    <>
      <Button
        variant="danger"
        label={t('common:delete')}
        loading={deleteDevice.isPending}
        onPress={() => deleteDevice.mutate({
          params: { id: device.id },
        })}
      />
      <Button variant="secondary" label={t('delete.replace')} disabled={!canPair || deleteDevice.isPending} onPress={onReplace} />
    </>
  );
  return (
    <Sheet title={t('delete.title', { name: device.name })} footer={footer} onClose={onClose}>
      <Text className="px-2 text-center text-muted">{t(hasReferences ? 'delete.used' : 'delete.unused')}</Text>
      {hasReferences && (
        <RowGroup footnote={t('delete.replaceHint')}>
          {scenes.map(({ scene, isRequired }) => <Row key={scene.id} icon="palette-outline" tone="success" label={scene.name} detail={describeEffect('scene', isRequired)} />)}
          {timers.map(({ timer, isRequired }) => <Row key={timer.id} icon="clock-outline" tone="warning" label={describeTimer(timer, snapshot)} detail={describeEffect('automation', isRequired)} />)}
          {rules.map(({ rule, isRequired }) => <Row key={rule.id} {...DEVICE_ICONS.motion} label={describeRule(rule, snapshot)} detail={describeEffect('automation', isRequired)} />)}
          {remotes.map(({ remote, isRequired }) => <Row key={remote.id} {...DEVICE_ICONS.remote} label={remote.name} detail={describeEffect('remote', isRequired)} />)}
        </RowGroup>
      )}
    </Sheet>
  );
}
