import type { Device } from '@porchlight/contract/devices';
import { nameInput } from '@porchlight/contract/typed-input';
import { revalidateLogic, useForm, useStore } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { Button, FormTextField, Sheet } from '@/components/ui';
import { useDeviceChange } from '../use-device-change';

const renameInput = z.object({ name: nameInput });

export function RenameSheet({ device, onClose }: { device: Device; onClose: () => void }) {
  const { t } = useTranslation(['devices', 'common']);
  const change = useDeviceChange(device, { onSuccess: onClose, inlineError: true });
  const form = useForm({
    defaultValues: { name: device.name },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: renameInput },
    onSubmit: ({ value }) => change.save(value),
  });
  const dirty = useStore(form.store, state => !state.isDefaultValue);
  const submit = () => void form.handleSubmit();
  return (
    <Sheet title={t('rename.title')} dirty={dirty} onClose={onClose} footer={<Button label={t('common:save')} loading={Boolean(change.pending)} onPress={submit} />}>
      <form.Field name="name">
        {field => <FormTextField field={field} label={t('rename.label')} hint={t('rename.hint')} error={change.error} enterKeyHint="done" selectTextOnFocus onSubmitEditing={submit} />}
      </form.Field>
    </Sheet>
  );
}
