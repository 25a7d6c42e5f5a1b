import type { Room } from '@porchlight/contract/rooms';
import { roomRoutes } from '@porchlight/contract/rooms';
import { useTranslation } from 'react-i18next';
import { Button, confirm, ErrorText, FormTextField, Sheet } from '@/components/ui';
import { useWrite } from '@/lib/api/hooks';
import { useWriteForm } from '@/lib/use-write-form';
import { useDeviceCount } from '../use-device-count';

function DeleteButton({ room, onDeleted }: { room: Room; onDeleted: () => void }) {
  const { t } = useTranslation(['rooms', 'common']);
  const deviceCount = useDeviceCount(room.id);
  const deleteRoom = useWrite(roomRoutes.remove, { refreshesHome: true, onSuccess: onDeleted });

  async function confirmDelete() {
    if (await confirm({
      title: t('deleteTitle', { name: room.name }),
      message: t('deleteMessage', { count: deviceCount }),
      confirmLabel: t('common:delete'),
      destructive: true,
    })) {
      deleteRoom.mutate({
        params: { id: room.id },
      });
    }
  }

  return <Button variant="danger" label={t('delete')} loading={deleteRoom.isPending} onPress={confirmDelete} />;
}

/** Edits `room`, or creates a room if it is undefined. */
export function RoomSheet({ room, onClose }: { room?: Room; onClose: () => void }) {
  const { t } = useTranslation(['rooms', 'common']);
  const options = { refreshesHome: true, inlineError: true, onSuccess: onClose };
  const createRoom = useWrite(roomRoutes.create, options);
  const updateRoom = useWrite(roomRoutes.change, options);
  const { form, saving, dirty, submit, formError, getInputProps } = useWriteForm({
    defaultValues: { name: room?.name ?? '' },
    schema: roomRoutes.create.body,
    save: body => (room
      ? updateRoom.mutateAsync({
          params: { id: room.id },
          body,
        })
      : createRoom.mutateAsync({ body })),
  });
  return (
    <Sheet
      title={t(room ? 'edit' : 'new')}
      dirty={dirty}
      onClose={onClose}
      footer={(
        <>
          <ErrorText message={formError} />
          <Button label={t('common:save')} loading={saving} onPress={submit} />
          {room && <DeleteButton room={room} onDeleted={onClose} />}
        </>
      )}
    >
      <form.Field name="name">
        {field => <FormTextField field={field} {...getInputProps('name')} label={t('name')} autoFocus={!room} enterKeyHint="done" onSubmitEditing={submit} />}
      </form.Field>
    </Sheet>
  );
}
