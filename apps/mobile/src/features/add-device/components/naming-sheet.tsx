import type { Device } from '@porchlight/contract/devices';
import { useStore } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Chip, ErrorText, FormTextField, Sheet, Text } from '@/components/ui';
import { sendSetting } from '@/lib/commands/send';
import { useSnapshot } from '@/stores/home-store';
import { useNamingForm } from '../use-naming-form';

type NamingSheetProps = { device: Device; defaultRoomId: string | null; onSaved: (savedDevice: Device) => void; onClose: () => void };

export function NamingSheet({ device, defaultRoomId, onSaved, onClose }: NamingSheetProps) {
  const { t } = useTranslation(['addDevice', 'common']);
  const rooms = useSnapshot(snapshot => snapshot.rooms);
  const { form, saving, dirty, submit, formError, getInputProps } = useNamingForm(device, defaultRoomId, onSaved);
  const roomId = useStore(form.store, state => state.values.roomId);
  const isAddingRoom = useStore(form.store, state => state.values.newRoomName !== null);

  function selectRoom(id: string | null) {
    form.setFieldValue('roomId', id);
    form.setFieldValue('newRoomName', null);
  }

  return (
    <Sheet
      title={t('sheetTitle')}
      dirty={dirty}
      onClose={onClose}
      footer={(
        <>
          <ErrorText message={formError} />
          <Button label={t('common:save')} loading={saving} onPress={submit} />
        </>
      )}
    >
      {device.canIdentify && <Button compact variant="secondary" icon="lightbulb-on-outline" label={t('blink')} onPress={() => sendSetting(device, { cluster: 'identify', value: true })} />}
      <form.Field name="name">
        {field => <FormTextField field={field} {...getInputProps('name')} label={t('name')} selectTextOnFocus enterKeyHint="done" />}
      </form.Field>
      <View className="gap-1">
        <Text aria-hidden variant="secondary" className="px-1 font-medium">{t('room')}</Text>
        <View role="group" aria-label={t('room')} className="flex-row flex-wrap gap-x-2">
          {[
            {
              id: null,
              name: t('noRoom'),
            },
            ...rooms,
          ].map(room => <Chip key={room.id} label={room.name} className="max-w-full" selected={!isAddingRoom && room.id === roomId} onPress={() => selectRoom(room.id)} />)}
          <Chip icon="plus" label={t('newRoom')} selected={isAddingRoom} onPress={() => form.setFieldValue('newRoomName', name => name ?? '')} />
        </View>
      </View>
      <form.Field name="newRoomName">
        {field => field.state.value !== null && <FormTextField field={field} {...getInputProps('newRoomName')} label={t('newRoomName')} autoFocus enterKeyHint="done" onSubmitEditing={submit} />}
      </form.Field>
    </Sheet>
  );
}
