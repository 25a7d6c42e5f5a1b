import type { Room } from '@porchlight/contract/rooms';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Switch, Text } from '@/components/ui';
import { switchLights } from '@/lib/commands/send';
import { useCanControl } from '@/stores/connection-store';
import { useSnapshot } from '@/stores/home-store';
import { useLights } from '../use-lights';

function RoomSwitch({ room }: { room: Room }) {
  const { t } = useTranslation('home');
  const { total, lit } = useLights(room.id);
  const canControl = useCanControl();
  return total > 0 && <Switch label={t('lights.room', { name: room.name })} value={lit > 0} disabled={!canControl} onChange={on => switchLights(room.id, on)} />;
}

export function RoomHeading({ room }: { room: Room | null }) {
  const { t } = useTranslation('home');
  const hasRooms = useSnapshot(snapshot => snapshot.rooms.length > 0);
  return (
    <View className="min-h-14 flex-row items-center justify-between gap-3 px-1 pt-2 pb-1">
      <Text role="heading" aria-level={2} variant="section" className="shrink">{room?.name ?? t(hasRooms ? 'rooms.none' : 'rooms.only')}</Text>
      {/* The key keeps a recycled row's switch from sliding over from the last room's state. */}
      {room && <RoomSwitch key={room.id} room={room} />}
    </View>
  );
}
