import type { Scene } from '@porchlight/contract/scenes';
import { sceneRoutes } from '@porchlight/contract/scenes';
import { useTranslation } from 'react-i18next';
import { Button, confirm } from '@/components/ui';
import { useWrite } from '@/lib/api/hooks';
import { useCanSave } from '@/stores/connection-store';
import { useSnapshot } from '@/stores/home-store';

export function DeleteSceneButton({ scene, onDeleted }: { scene: Scene; onDeleted: () => void }) {
  const { t } = useTranslation(['scenes', 'common']);
  const canSave = useCanSave();
  const deleteScene = useWrite(sceneRoutes.remove, { refreshesHome: true, onSuccess: onDeleted });
  const referenceCount = useSnapshot(({ timers, rules, devices }) => {
    const buttons = devices.flatMap(device => device.buttons);
    return [
      ...timers,
      ...rules,
      ...buttons,
    ].filter(({ action, sceneId }) => action === 'scene' && sceneId === scene.id).length;
  });

  async function confirmDelete() {
    const isConfirmed = await confirm({
      title: t('editor.deleteTitle', { name: scene.name }),
      message: t('editor.deleteMessage', { count: referenceCount }),
      confirmLabel: t('common:delete'),
      destructive: true,
    });
    if (isConfirmed) {
      deleteScene.mutate({
        params: { id: scene.id },
      });
    }
  }

  return <Button variant="danger" icon="trash-can-outline" label={t('editor.delete')} loading={deleteScene.isPending} disabled={!canSave} onPress={confirmDelete} />;
}
