import type { Scene } from '@porchlight/contract/scenes';
import type { ScreenProps } from '@/navigation/feature';
import { sceneInput } from '@porchlight/contract/scenes';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Screen, ScreenBody, ScreenFooter } from '@/components/layout';
import { Button, EmptyState, ErrorText, FieldError, FormTextField, Section } from '@/components/ui';
import { DevicePickerSheet } from '@/features/devices/components/device-picker-sheet';
import { ConnectionBanner } from '@/features/home/components/connection-banner';
import { useCanSave } from '@/stores/connection-store';
import { useSnapshot } from '@/stores/home-store';
import { SceneGlow } from './components/scene-glow';
import { SceneLightCard } from './components/scene-light-card';
import { useSceneForm } from './use-scene-form';

function SceneForm({ scene }: { scene?: Scene }) {
  const { t } = useTranslation(['scenes', 'common']);
  const canSave = useCanSave();
  const { form, chosen, ...editor } = useSceneForm(scene);
  const [picking, setPicking] = useState(false);
  const [expandedId, setExpandedId] = useState<string | null>(null);
  return (
    <>
      <ScreenBody>
        <ConnectionBanner />
        <form.Field name="name" validators={{ onDynamic: sceneInput.shape.name }}>
          {field => <FormTextField field={field} label={t('editor.name')} placeholder={t('editor.namePlaceholder')} enterKeyHint="done" />}
        </form.Field>
        <Section
          title={t('editor.lights')}
          footnote={t(chosen.length === 0
            ? 'editor.startHint'
            : 'editor.hint')}
        >
          {chosen.length > 0 && <SceneGlow items={chosen.map(({ item }) => item)} className="h-20 rounded-2xl" />}
          <View className="flex-row flex-wrap gap-2.5">
            <Button compact variant="secondary" icon="playlist-check" label={t('editor.choose')} className="grow" onPress={() => setPicking(true)} />
            <Button compact variant="secondary" icon="camera-iris" label={t('editor.capture')} className="grow" onPress={editor.capture} />
          </View>
          <form.Field name="items" validators={{ onDynamic: editor.checkItems }}>{field => <FieldError field={field} />}</form.Field>
          {chosen.map(({ light, item }) => (
            <SceneLightCard key={light.id} light={light} item={item} expanded={expandedId === light.id} onExpand={expanded => setExpandedId(expanded ? light.id : null)} onChange={editor.changeItem} />
          ))}
        </Section>
        {scene && <Button variant="danger" icon="trash-can-outline" label={t('editor.delete')} loading={editor.removing} disabled={!canSave} onPress={() => editor.remove(scene)} />}
      </ScreenBody>
      <ScreenFooter>
        <ErrorText message={editor.error} />
        <Button label={t('common:save')} loading={editor.saving} disabled={!canSave} onPress={editor.save} />
      </ScreenFooter>
      <DevicePickerSheet open={picking} title={t('editor.choose')} types={['light']} values={chosen.map(({ light }) => light.id)} onDone={editor.chooseLights} onClose={() => setPicking(false)} />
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
