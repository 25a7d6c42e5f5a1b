import type { Scene } from '@porchlight/contract/scenes';
import { useRecyclingState } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { Button, Card, IconButton, Text, toast } from '@/components/ui';
import { activateScene } from '@/lib/commands/send';
import { useCanControl } from '@/stores/connection-store';
import { useSnapshot } from '@/stores/home-store';
import { isSceneActive } from '../scene-items';
import { ScenePreview } from './scene-preview';

export function SceneCard({ scene, onEdit }: { scene: Scene; onEdit?: () => void }) {
  const { name, items } = scene;
  const { t } = useTranslation('scenes');
  const canControl = useCanControl();
  const isActive = useSnapshot(({ devices }) => isSceneActive(scene, devices)) && canControl;
  const [isActivating, setIsActivating] = useRecyclingState(false, [scene.id]);

  async function handleActivate() {
    setIsActivating(true);
    const succeeded = await activateScene(scene);
    setIsActivating(false);
    if (succeeded)
      toast.success(t('activated', { name }));
  }

  return (
    <Card testID={`scene-${scene.id}`} className={twMerge('grow gap-2.5 rounded-[20px] border-2 border-card p-1', isActive && 'border-accent')}>
      <View>
        <ScenePreview items={items} className={twMerge('aspect-[1.5] rounded-[15px]', !canControl && 'opacity-40')} />
        {onEdit && <IconButton icon="pencil-outline" label={t('edit', { name })} className="absolute top-1.5 right-1.5 bg-glass" onPress={onEdit} />}
      </View>
      <View className="grow px-2">
        <Text variant="row" className="font-bold">{name}</Text>
        <View className="flex-row flex-wrap justify-between gap-x-2">
          <Text variant="secondary">{t('lights', { count: items.length })}</Text>
          {isActive && <Text variant="secondary" className="font-semibold text-accent-ink">{t('showing')}</Text>}
        </View>
      </View>
      <Button compact variant="secondary" icon="play" label={t('activate')} aria-label={t('activateNamed', { name })} loading={isActivating} disabled={!canControl || items.length === 0} className="m-1.5 mt-0" onPress={handleActivate} />
    </Card>
  );
}
