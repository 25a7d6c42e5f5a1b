import type { SceneItem } from '@porchlight/contract/scenes';
import type { ReactNode } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, IconDisc, Section, Text, toast } from '@/components/ui';
import { DevicePickerSheet } from '@/features/devices/components/device-picker-sheet';
import { useCanControl } from '@/stores/connection-store';
import { captureItem } from '../scene-items';
import { useLights } from '../use-lights';
import { SceneLightCard } from './scene-light-card';

type SceneLightsFieldProps = { items: SceneItem[]; error: ReactNode; onChange: (items: SceneItem[]) => void };

export function SceneLightsField({ items, error, onChange }: SceneLightsFieldProps) {
  const { t } = useTranslation('scenes');
  const lights = useLights();
  // Without a connection to the hub, the snapshot holds stale states.
  const canCapture = useCanControl();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [expandedLightId, setExpandedLightId] = useState<string | null>(null);

  const entries = items.flatMap((item) => {
    const light = lights.find(({ id }) => id === item.deviceId);
    return light
      ? [
          { item, light },
        ]
      : [];
  });
  const isEmpty = entries.length === 0;

  function selectLights(lightIds: string[]) {
    const selectedLights = lights.filter(light => lightIds.includes(light.id));
    onChange(selectedLights.map(light => items.find(item => item.deviceId === light.id) ?? captureItem(light)));
  }

  function updateItem(updated: SceneItem) {
    onChange(items.map(item => (item.deviceId === updated.deviceId
      ? updated
      : item)));
  }

  /** Captures the selected lights, or every online light if none is selected. */
  function captureLights() {
    const capturedLights = isEmpty
      ? lights.filter(light => light.online)
      : entries.map(({ light }) => light);
    if (capturedLights.length === 0)
      return toast.error(t('editor.nothingToCapture'));
    onChange(capturedLights.map(light => captureItem(light)));
    toast.success(t('editor.captured', { count: capturedLights.length }));
  }

  return (
    <Section
      title={t('editor.lights')}
      footnote={isEmpty
        ? undefined
        : t('editor.hint')}
    >
      <View className="flex-row flex-wrap gap-2.5">
        <Button compact variant="secondary" icon="playlist-check" label={t('editor.choose')} className="grow" onPress={() => setIsPickerOpen(true)} />
        <Button compact variant="secondary" icon="camera-iris" label={t('editor.capture')} disabled={!canCapture} className="grow" onPress={captureLights} />
      </View>
      {error}
      {isEmpty && (
        <View className="items-center gap-3 rounded-2xl border-[1.5px] border-dashed border-skeleton px-6 py-8">
          <IconDisc icon="lightbulb-group-outline" tone="warning" size={56} />
          <Text variant="secondary" className="text-center">{t('editor.startHint')}</Text>
        </View>
      )}
      {entries.map(({ light, item }) => (
        <SceneLightCard key={light.id} light={light} item={item} expanded={expandedLightId === light.id} onExpand={expanded => setExpandedLightId(expanded ? light.id : null)} onChange={updateItem} />
      ))}
      <DevicePickerSheet open={isPickerOpen} title={t('editor.choose')} types={['light']} values={entries.map(({ light }) => light.id)} onDone={selectLights} onClose={() => setIsPickerOpen(false)} />
    </Section>
  );
}
