import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '@/components/ui';
import { useIsOwner, useSnapshot } from '@/stores/home-store';

export function RoomChips({ roomId, onChoose }: { roomId: string | undefined; onChoose: (roomId: string | undefined) => void }) {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const rooms = useSnapshot(snapshot => snapshot.rooms);
  const isOwner = useIsOwner();
  return (rooms.length > 0 || isOwner) && (
    <ChipRow label={t('rooms.label')}>
      {isOwner && <Chip role="button" icon="pencil-outline" label={t('rooms.label')} aria-label={t('rooms.edit')} onPress={() => navigation.navigate('Rooms')} />}
      {rooms.length > 0 && <Chip label={t('rooms.all')} selected={roomId === undefined} onPress={() => onChoose(undefined)} />}
      {rooms.map(room => <Chip key={room.id} label={room.name} selected={room.id === roomId} onPress={() => onChoose(room.id)} />)}
    </ChipRow>
  );
}
