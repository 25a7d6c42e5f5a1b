import type { Device } from '@porchlight/contract/devices';
import { deviceRoutes } from '@porchlight/contract/devices';
import { useTranslation } from 'react-i18next';
import { Button, ErrorText, FormTextField, Sheet } from '@/components/ui';
import { useWrite } from '@/lib/api/hooks';
import { useWriteForm } from '@/lib/use-write-form';

const renameSchema = deviceRoutes.change.body.pick({ name: true }).required();

export function RenameSheet({ device, onClose }: { device: Device; onClose: () => void }) {
  const { t } = useTranslation(['devices', 'common']);
  const updateDevice = useWrite(deviceRoutes.change, { refreshesHome: true, inlineError: true, onSuccess: onClose });
  const { form, saving, dirty, submit, formError, getInputProps } = useWriteForm({
    defaultValues: { name: device.name },
    schema: renameSchema,
    save: body => updateDevice.mutateAsync({
      params: { id: device.id },
      body,
    }),
  });
  const footer = (
    <>
      <ErrorText message={formError} />
      <Button label={t('common:save')} loading={saving} onPress={submit} />
    </>
  );
  return (
    <Sheet title={t('rename.title')} dirty={dirty} footer={footer} onClose={onClose}>
      <form.Field name="name">
        {field => <FormTextField field={field} {...getInputProps('name')} label={t('rename.label')} hint={t('rename.hint')} enterKeyHint="done" selectTextOnFocus onSubmitEditing={submit} />}
      </form.Field>
    </Sheet>
  );
}
