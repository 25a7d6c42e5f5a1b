import type { Scene, SceneItem } from '@porchlight/contract/scenes';
import { sceneInput, sceneRoutes } from '@porchlight/contract/scenes';
import { revalidateLogic, useForm, useStore } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';
import { confirm, toast, useDiscardGuard } from '@/components/ui';
import { useWrite } from '@/lib/api/hooks';
import { getSnapshot } from '@/stores/home-store';
import { captureItem, toSaved } from './scene-items';
import { useLights } from './use-lights';

export function useSceneForm(scene: Scene | undefined) {
  const { t } = useTranslation(['scenes', 'common']);
  const lights = useLights();
  // A light may be deleted while the editor is open.
  const withLights = (items: SceneItem[]) => items.flatMap(item => lights.filter(light => light.id === item.deviceId).map(light => ({ item, light })));
  const toSave = (items: SceneItem[]) => withLights(items).map(({ item }) => toSaved(item));

  const form = useForm({
    defaultValues: { name: scene?.name ?? '', items: scene?.items ?? [] },
    validationLogic: revalidateLogic(),
  });
  const chosen = withLights(useStore(form.store, state => state.values.items));
  const leave = useDiscardGuard(useStore(form.store, state => !state.isDefaultValue));

  const afterwards = { refreshesHome: true, inlineError: true, onSuccess: leave };
  const create = useWrite(sceneRoutes.create, afterwards);
  const change = useWrite(sceneRoutes.change, afterwards);
  const removal = useWrite(sceneRoutes.remove, { refreshesHome: true, onSuccess: leave });
  const write = scene ? change : create;
  const setItems = (items: SceneItem[]) => form.setFieldValue('items', items);

  return {
    form,
    chosen,
    saving: write.isPending,
    removing: removal.isPending,
    error: write.error?.message,
    checkItems: ({ value }: { value: SceneItem[] }) => sceneInput.shape.items.safeParse(toSave(value)).error?.issues[0]?.message,

    chooseLights(ids: string[]) {
      const kept = chosen.map(({ item }) => item).filter(item => ids.includes(item.deviceId));
      const added = lights.filter(light => ids.includes(light.id) && !kept.some(item => item.deviceId === light.id));
      setItems([
        ...kept,
        ...added.map(light => captureItem(light)),
      ]);
    },

    changeItem: (changed: SceneItem) => setItems(chosen.map(({ item }) => (item.deviceId === changed.deviceId
      ? changed
      : item))),

    /** With no lights chosen yet, it takes every light that can be reached. */
    capture() {
      const captured = chosen.length > 0
        ? chosen.map(({ light }) => light)
        : lights.filter(light => light.online);
      if (captured.length === 0)
        return toast.error(t('editor.nothingToCapture'));
      setItems(captured.map(light => captureItem(light)));
      toast.success(t('editor.captured', { count: captured.length }));
    },

    async save() {
      await form.handleSubmit();
      if (!form.state.isValid)
        return;
      const body = {
        name: form.state.values.name,
        items: toSave(form.state.values.items),
      };
      if (scene) {
        change.mutate({
          params: { id: scene.id },
          body,
        });
      }
      else {
        create.mutate({ body });
      }
    },

    async remove({ id, name }: Scene) {
      const { timers, rules, devices } = getSnapshot();
      const uses = [
        ...timers,
        ...rules,
        ...devices.flatMap(device => device.buttons),
      ].filter(use => use.action === 'scene' && use.sceneId === id);
      const message = t('editor.deleteMessage', { count: uses.length });
      if (await confirm({
        title: t('editor.deleteTitle', { name }),
        message,
        confirmLabel: t('common:delete'),
        destructive: true,
      })) {
        removal.mutate({
          params: { id },
        });
      }
    },
  };
}
