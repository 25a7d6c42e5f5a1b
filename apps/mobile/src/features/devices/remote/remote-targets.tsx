import type { DetailProps } from '../detail-props';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DevicePicture } from '@/components/art/device-picture';
import { Row, RowGroup } from '@/components/ui';
import { useIsOwner } from '@/stores/home-store';
import { useDevice } from '@/stores/use-device';
import { DevicePickerSheet } from '../components/device-picker-sheet';
import { useDeviceChange } from '../use-device-change';
import { useRoomName } from '../use-room-name';

function TargetRow({ id }: { id: string }) {
  const { t } = useTranslation('devices');
  const target = useDevice(id);
  const roomName = useRoomName();
  return target && <Row leading={<DevicePicture type={target.type} state={target.state} size={36} />} label={target.name} detail={roomName(target)} value={t(target.state.on ? 'on' : 'off')} />;
}

export function RemoteTargets({ device }: Pick<DetailProps, 'device'>) {
  const { t } = useTranslation('devices');
  const isOwner = useIsOwner();
  const [picking, setPicking] = useState(false);
  const { canSave, save, pending } = useDeviceChange(device);
  const targets = pending?.targets ?? device.targets;
  return (
    <RowGroup title={t('remote.targets')} footnote={t('remote.targetsHint')}>
      {targets.map(id => <TargetRow key={id} id={id} />)}
      {isOwner && <Row icon="playlist-check" label={t('remote.choose')} disabled={!canSave} onPress={() => setPicking(true)} />}
      {!isOwner && targets.length === 0 && <Row label={t('remote.noTargets')} detail={t('remote.askOwner')} />}
      <DevicePickerSheet open={picking} title={t('remote.choose')} types={['light', 'outlet']} values={targets} onDone={ids => save({ targets: ids })} onClose={() => setPicking(false)} />
    </RowGroup>
  );
}
