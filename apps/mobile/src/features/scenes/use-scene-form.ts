import type { Scene, SceneItem } from '@porchlight/contract/scenes';
import { sceneInput, sceneRoutes } from '@porchlight/contract/scenes';
import * as z from 'zod';
import { useDiscardGuard } from '@/components/ui';
import { useWrite } from '@/lib/api/hooks';
import { useWriteForm } from '@/lib/use-write-form';
import { normaliseItems } from './scene-items';
import { useLights } from './use-lights';

/** Edits `scene`, or creates a scene if it is undefined. */
export function useSceneForm(scene: Scene | undefined) {
  const lights = useLights();
  const createScene = useWrite(sceneRoutes.create, { refreshesHome: true, inlineError: true });
  const updateScene = useWrite(sceneRoutes.change, { refreshesHome: true, inlineError: true });

  // A light can be deleted while the editor is open, so the items are normalised before validation.
  const schema = sceneInput.extend({
    items: z.preprocess((items: SceneItem[]) => normaliseItems(items, lights), sceneInput.shape.items),
  });
  const writeForm = useWriteForm({
    defaultValues: { name: scene?.name ?? '', items: scene?.items ?? [] },
    schema,
    save: saveScene,
  });
  const closeEditor = useDiscardGuard(writeForm.dirty);

  async function saveScene(body: z.output<typeof sceneInput>): Promise<void> {
    if (scene) {
      await updateScene.mutateAsync({
        params: { id: scene.id },
        body,
      });
    }
    else {
      await createScene.mutateAsync({ body });
    }
    closeEditor();
  }

  return { ...writeForm, closeEditor };
}
