import type { Device } from '@porchlight/contract/devices';
import type { Room } from '@porchlight/contract/rooms';
import { deviceRoutes } from '@porchlight/contract/devices';
import { roomRoutes } from '@porchlight/contract/rooms';
import { nameInput } from '@porchlight/contract/typed-input';
import { useState } from 'react';
import * as z from 'zod';
import { ApiError } from '@/lib/api/api-error';
import { useWrite } from '@/lib/api/hooks';
import { useWriteForm } from '@/lib/use-write-form';
import { getSnapshot } from '@/stores/home-store';

/** A non-null `newRoomName` overrides `roomId`. */
const namingSchema = z.object({
  name: nameInput,
  roomId: z.string().nullable(),
  newRoomName: nameInput.nullable(),
});

export function useNamingForm(device: Device, defaultRoomId: string | null, onSaved: (savedDevice: Device) => void) {
  const createRoom = useWrite(roomRoutes.create, { refreshesHome: true, inlineError: true });
  const updateDevice = useWrite(deviceRoutes.change, { refreshesHome: true, inlineError: true, onSuccess: onSaved });
  const [defaultValues] = useState<z.input<typeof namingSchema>>({ name: device.name, roomId: defaultRoomId, newRoomName: null });

  async function findOrCreateRoom(name: string): Promise<Room> {
    const existingRoom = getSnapshot().rooms.find(room => room.name.toLowerCase() === name.toLowerCase());
    return existingRoom ?? createRoom.mutateAsync({
      body: { name },
    }).catch(({ code, message, status }: ApiError) => {
      // The server reports the field as `name`, which in this form is the device's.
      throw new ApiError({ code, message, field: 'newRoomName' }, status);
    });
  }

  async function saveDevice({ name, roomId, newRoomName }: z.output<typeof namingSchema>) {
    const newRoom = newRoomName === null
      ? undefined
      : await findOrCreateRoom(newRoomName);
    await updateDevice.mutateAsync({
      params: { id: device.id },
      body: { name, roomId: newRoom?.id ?? roomId },
    });
  }

  return useWriteForm({ defaultValues, schema: namingSchema, save: saveDevice });
}
