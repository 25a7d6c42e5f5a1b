import type { ComponentType } from 'react';
import type { Services } from '@/lib/services';
import { View } from 'react-native';

export function createApp(_services: Services): ComponentType {
  return () => <View className="flex-1 bg-ground" />;
}
