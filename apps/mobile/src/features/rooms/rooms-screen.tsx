import type { Room } from '@porchlight/contract/rooms';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, ScreenBody } from '@/components/layout';
import { Button, EmptyState, IconButton, RowGroup } from '@/components/ui';
import { ConnectionBanner } from '@/features/home/components/connection-banner';
import { useCanSave } from '@/stores/connection-store';
import { RoomRow } from './components/room-row';
import { RoomSheet } from './components/room-sheet';
import { useRoomOrder } from './use-room-order';

export function RoomsScreen() {
  const { t } = useTranslation('rooms');
  const { rooms, moveRoom } = useRoomOrder();
  const canSave = useCanSave();
  const [sheet, setSheet] = useState<{ room?: Room }>();
  const addButtonProps = {
    icon: 'plus',
    label: t('add'),
    disabled: !canSave,
    onPress: () => setSheet({}),
  } as const;
  return (
    <Screen title={t('title')} right={rooms.length > 0 && <IconButton {...addButtonProps} />}>
      <ScreenBody>
        {!canSave && <ConnectionBanner />}
        {rooms.length === 0 && <EmptyState icon="sofa-outline" title={t('emptyTitle')} hint={t('emptyHint')}><Button {...addButtonProps} /></EmptyState>}
        {rooms.length > 0 && (
          <RowGroup footnote={t('footnote')}>
            {rooms.map((room, index) => (
              <RoomRow
                key={room.id}
                room={room}
                disabled={!canSave}
                onEdit={() => setSheet({ room })}
                onMoveUp={index > 0
                  ? () => moveRoom(room, index - 1)
                  : undefined}
                onMoveDown={index < rooms.length - 1
                  ? () => moveRoom(room, index + 1)
                  : undefined}
              />
            ))}
          </RowGroup>
        )}
      </ScreenBody>
      {sheet && <RoomSheet room={sheet.room} onClose={() => setSheet(undefined)} />}
    </Screen>
  );
}
