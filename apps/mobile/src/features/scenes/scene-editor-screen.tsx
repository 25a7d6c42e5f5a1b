import type { Scene } from '@porchlight/contract/scenes';
import type { ScreenProps } from '@/navigation/feature';
import { useStore } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormFooter, Screen, ScreenBody, TwoPane, useIsTwoPane } from '@/components/layout';
import { EmptyState, FieldError, FormTextField } from '@/components/ui';
import { ConnectionBanner } from '@/features/home/components/connection-banner';
import { useCanSave } from '@/stores/connection-store';
import { useSnapshot } from '@/stores/home-store';
import { DeleteSceneButton } from './components/delete-scene-button';
import { SceneLightsField } from './components/scene-lights-field';
import { ScenePreview } from './components/scene-preview';
import { useSceneForm } from './use-scene-form';

function SceneForm({ scene }: { scene?: Scene }) {
  const { t } = useTranslation(['scenes', 'common']);
  const canSave = useCanSave();
  const isTwoPane = useIsTwoPane();
  const { form, saving, submit, formError, getInputProps, closeEditor } = useSceneForm(scene);
  const items = useStore(form.store, state => state.values.items);

  const firstPane = (
    <View className="gap-4">
      <ScenePreview items={items} className={`rounded-3xl ${isTwoPane ? 'aspect-[2.2]' : 'h-32'}`} />
      <form.Field name="name">
        {field => <FormTextField field={field} {...getInputProps('name')} label={t('editor.name')} placeholder={t('editor.namePlaceholder')} enterKeyHint="done" />}
      </form.Field>
    </View>
  );
  return (
    <>
      <ScreenBody width="wide">
        <ConnectionBanner />
        <TwoPane first={firstPane}>
          <form.Field name="items">
            {field => <SceneLightsField items={items} error={<FieldError field={field} />} onChange={field.handleChange} />}
          </form.Field>
          {scene && <DeleteSceneButton scene={scene} onDeleted={closeEditor} />}
        </TwoPane>
      </ScreenBody>
      <FormFooter error={formError} label={t('common:save')} loading={saving} disabled={!canSave} onPress={submit} />
    </>
  );
}

export function SceneEditorScreen({ route }: ScreenProps<'SceneEditor'>) {
  const { t } = useTranslation('scenes');
  const sceneId = route.params?.sceneId;
  const scene = useSnapshot(snapshot => snapshot.scenes.find(({ id }) => id === sceneId));
  return (
    <Screen title={t(sceneId ? 'editor.editTitle' : 'editor.newTitle')}>
      {sceneId && !scene
        ? <EmptyState icon="palette-outline" tone="neutral" title={t('gone.title')} hint={t('gone.hint')} />
        : <SceneForm key={sceneId} scene={scene} />}
    </Screen>
  );
}
