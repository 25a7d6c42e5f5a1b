import type { Scene } from '@porchlight/contract/scenes';
import { useTransition } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Button, Card, IconButton, Text, toast } from '@/components/ui';
import { activateScene } from '@/lib/commands/send';
import { useCanControl } from '@/stores/connection-store';
import { useSnapshot } from '@/stores/home-store';
import { isShowing } from '../scene-items';
import { SceneGlow } from './scene-glow';

export function SceneCard({ scene, onEdit }: { scene: Scene; onEdit?: () => void }) {
  const { name, items } = scene;
  const { t } = useTranslation('scenes');
  const canControl = useCanControl();
  const [activating, startActivating] = useTransition();
  const empty = items.length === 0;
  const showing = useSnapshot(({ devices }) => !empty && items.every(item => devices.some(light => light.id === item.deviceId && isShowing(item, light))));

  async function activate() {
    if (await activateScene(scene))
      toast.success(t('activated', { name }));
  }

  return (
    <Card testID={`scene-${scene.id}`} className="grow gap-2.5 rounded-[20px] p-1.5">
      <View>
        <SceneGlow items={items} className={`h-24 rounded-[15px] ${canControl ? '' : 'opacity-40'}`} />
        {showing && canControl && <Badge tone="accent" icon="check" label={t('showing')} className="absolute bottom-1.5 left-1.5" />}
        {onEdit && <IconButton icon="pencil-outline" label={t('edit', { name })} className="absolute top-1.5 right-1.5 bg-glass" onPress={onEdit} />}
      </View>
      <View className="grow px-2">
        <Text variant="row" className="font-bold">{name}</Text>
        <Text variant="secondary">{t('lights', { count: items.length })}</Text>
      </View>
      <Button compact variant="secondary" icon="play" label={t('activate')} aria-label={t('activateNamed', { name })} loading={activating} disabled={!canControl || empty} className="m-1.5 mt-0" onPress={() => startActivating(activate)} />
    </Card>
  );
}
