import type { Room } from '@porchlight/contract/rooms';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton, IconDisc, Text, Touchable, useIsNarrow } from '@/components/ui';
import { useDeviceCount } from '../use-device-count';

type RoomRowProps = { room: Room; disabled: boolean; onEdit: () => void; onMoveUp?: () => void; onMoveDown?: () => void };

export function RoomRow({ room, disabled, onEdit, onMoveUp, onMoveDown }: RoomRowProps) {
  const { t } = useTranslation('rooms');
  const deviceCount = useDeviceCount(room.id);
  const isNarrow = useIsNarrow();
  const { name } = room;
  return (
    <View className="flex-row items-center border-t border-line pr-2">
      <Touchable aria-label={t('editNamed', { name })} disabled={disabled} className="min-h-16 flex-1 flex-row items-center gap-3 py-2.5 pl-4" onPress={onEdit}>
        {!isNarrow && <IconDisc icon="pencil-outline" tone={disabled ? 'neutral' : 'accent'} />}
        <View className="flex-1">
          <Text variant="row" className="font-semibold">{name}</Text>
          <Text variant="secondary">{t('devices', { count: deviceCount })}</Text>
        </View>
      </Touchable>
      <IconButton variant="plain" icon="arrow-up" label={t('moveUp', { name })} disabled={disabled || !onMoveUp} onPress={onMoveUp} />
      <IconButton variant="plain" icon="arrow-down" label={t('moveDown', { name })} disabled={disabled || !onMoveDown} onPress={onMoveDown} />
    </View>
  );
}
