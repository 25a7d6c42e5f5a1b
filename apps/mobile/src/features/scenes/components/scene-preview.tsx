import type { SceneItem } from '@porchlight/contract/scenes';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { RoomSilhouette } from '@/components/art/room-silhouette';
import { SceneGlow } from './scene-glow';

/** An illustration of a room in the colours of `items`. */
export function ScenePreview({ items, className }: { items: readonly SceneItem[]; className?: string }) {
  return (
    <View aria-hidden className={twMerge('w-full overflow-hidden', className)}>
      <SceneGlow items={items} className="absolute inset-0" />
      <RoomSilhouette isLit={items.some(item => item.on)} />
    </View>
  );
}
