import type { Device } from '@porchlight/contract/devices';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DevicePicture } from '@/components/art/device-picture';
import { Button, IconButton, IconDisc } from '@/components/ui';
import { useSnapshot } from '@/stores/home-store';
import { NamingSheet } from './naming-sheet';
import { ReplaceButton } from './replace-button';
import { ResultCard } from './result-card';

const PICTURE_SIZE = 48;

type NamingButtonProps = {
  device: Device;
  /** Preselected until the device has been named. */
  suggestedRoomId: string | null;
  onNamed: (savedDevice: Device) => void;
};

function NamingButton({ device, suggestedRoomId, onNamed }: NamingButtonProps) {
  const { t } = useTranslation('addDevice');
  const [isOpen, setIsOpen] = useState(false);
  const [isNamed, setIsNamed] = useState(false);
  const defaultRoomId = isNamed
    ? device.roomId
    : device.roomId ?? suggestedRoomId;

  function handleSaved(savedDevice: Device) {
    onNamed(savedDevice);
    setIsNamed(true);
    setIsOpen(false);
  }

  return (
    <>
      {isNamed && <IconButton icon="pencil-outline" label={t('rename', { name: device.name })} onPress={() => setIsOpen(true)} />}
      {!isNamed && <Button compact label={t('setUp')} aria-label={t('setUpLabel', { name: device.name })} onPress={() => setIsOpen(true)} />}
      {isOpen && <NamingSheet device={device} defaultRoomId={defaultRoomId} onSaved={handleSaved} onClose={() => setIsOpen(false)} />}
    </>
  );
}

/** Offers to replace `oldDevice` if `device` has the same type, and otherwise to name `device`. */
export function JoinedDeviceCard({ device, oldDevice, ...namingProps }: NamingButtonProps & { oldDevice: Device | undefined }) {
  const { t } = useTranslation('addDevice');
  const room = useSnapshot(snapshot => snapshot.rooms.find(({ id }) => id === device.roomId));
  const detail = [
    t(`types.${device.type}`),
    room?.name,
  ].filter(Boolean).join(' · ');
  return (
    <ResultCard picture={<DevicePicture type={device.type} state={device.state} size={PICTURE_SIZE} />} title={device.name} detail={detail}>
      {oldDevice?.type === device.type
        ? <ReplaceButton newDevice={device} oldDevice={oldDevice} />
        : <NamingButton device={device} {...namingProps} />}
    </ResultCard>
  );
}

export function RejoinedDeviceCard({ device }: { device: Device }) {
  const { t } = useTranslation('addDevice');
  return (
    <ResultCard picture={<DevicePicture type={device.type} state={device.state} size={PICTURE_SIZE} />} title={device.name} detail={t('rejoined')}>
      <IconDisc icon="check" tone="success" />
    </ResultCard>
  );
}
