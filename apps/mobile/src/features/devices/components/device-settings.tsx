import type { DetailProps } from '../detail-props';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PickSheet, Row, RowGroup, toast } from '@/components/ui';
import { sendSetting } from '@/lib/commands/send';
import { useCanControl } from '@/stores/connection-store';
import { useIsOwner, useSnapshot } from '@/stores/home-store';
import { useDeviceChange } from '../use-device-change';
import { useRoomName } from '../use-room-name';
import { DeleteDeviceSheet } from './delete-device-sheet';
import { RenameSheet } from './rename-sheet';

/** What every type of device has: its name, its room, and the ways to part with it. */
export function DeviceSettings({ device, blocked }: DetailProps) {
  const { t } = useTranslation('devices');
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  const canPair = useCanControl();
  const rooms = useSnapshot(snapshot => snapshot.rooms);
  const roomName = useRoomName();
  const { canSave, save } = useDeviceChange(device);
  const [sheet, setSheet] = useState<'rename' | 'room' | 'delete' | null>(null);
  const close = () => setSheet(null);
  const roomOptions = [
    ...rooms.map(room => ({ value: room.id, label: room.name })),
    {
      value: null,
      label: t('room.none'),
    },
  ];

  async function blink() {
    if (await sendSetting(device, { cluster: 'identify', value: true }))
      toast.success(t('blink.done', { name: device.name }));
  }

  function replace() {
    close();
    navigation.navigate('AddDevice', { replaceDeviceId: device.id });
  }

  return (
    <>
      <RowGroup title={t('title')}>
        <Row icon="pencil-outline" tone="info" label={t('rename.label')} value={device.name} disabled={!canSave} onPress={() => setSheet('rename')} />
        <Row icon="sofa-outline" tone="success" label={t('room.label')} value={roomName(device)} disabled={!canSave} onPress={() => setSheet('room')} />
        {device.canIdentify && <Row icon="alarm-light-outline" tone="warning" label={t('blink.label')} detail={t('blink.hint')} trailing={null} disabled={blocked} onPress={blink} />}
        <Row icon="information-outline" tone="neutral" label={t('model')} value={`${device.vendor} ${device.model}`} />
      </RowGroup>
      {isOwner && (
        <RowGroup>
          <Row icon="swap-horizontal" tone="voice" label={t('replace.label')} detail={t('replace.hint')} disabled={!canPair} onPress={replace} />
          <Row destructive icon="trash-can-outline" label={t('delete.label')} disabled={!canSave} onPress={() => setSheet('delete')} />
        </RowGroup>
      )}
      {sheet === 'rename' && <RenameSheet device={device} onClose={close} />}
      {sheet === 'room' && <PickSheet title={t('room.title')} options={roomOptions} value={device.roomId} onPick={roomId => save({ roomId })} onClose={close} />}
      {sheet === 'delete' && <DeleteDeviceSheet device={device} onReplace={replace} onClose={close} />}
    </>
  );
}
