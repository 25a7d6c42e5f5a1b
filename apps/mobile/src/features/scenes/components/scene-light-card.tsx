import type { Device } from '@porchlight/contract/devices';
import type { SceneItem } from '@porchlight/contract/scenes';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DevicePicture } from '@/components/art/device-picture';
import { Card, Icon, Switch, Text, Touchable, useHasSpaceForIcon } from '@/components/ui';
import { isAdjustable } from '@/features/devices/light/is-adjustable';
import { LookControls } from '@/features/devices/light/look-controls';
import { useTintName } from '@/features/devices/light/use-tint-name';
import { useRoomName } from '@/features/devices/use-room-name';
import { applySetting, switchItem } from '../scene-items';

type SceneLightCardProps = {
  light: Device;
  item: SceneItem;
  expanded: boolean;
  onExpand: (expanded: boolean) => void;
  onChange: (item: SceneItem) => void;
};

export function SceneLightCard({ light, item, expanded, onExpand, onChange }: SceneLightCardProps) {
  const { t } = useTranslation('devices');
  const tint = useTintName(item);
  const roomName = useRoomName();
  const hasSpaceForIcon = useHasSpaceForIcon();
  const adjustable = item.on && isAdjustable(light);
  const look = item.on
    ? [
        item.level === null
          ? t('on')
          : t('percent', { value: item.level }),
        tint,
      ]
    : [
        t('off'),
      ];
  return (
    <Card className="py-0">
      <View className="flex-row items-center gap-2">
        <Touchable aria-expanded={adjustable && expanded} disabled={!adjustable} className="flex-1 flex-row items-center gap-3 py-3" onPress={() => onExpand(!expanded)}>
          {hasSpaceForIcon && <DevicePicture type="light" state={item} size={40} />}
          <View className="flex-1">
            <Text variant="row">{light.name}</Text>
            <Text variant="secondary">{look.filter(Boolean).join(' · ')}</Text>
            <Text variant="caption" className="font-normal">{roomName(light)}</Text>
          </View>
          {adjustable && <Icon name={expanded ? 'chevron-up' : 'chevron-down'} colour="outline" />}
        </Touchable>
        <Switch label={light.name} value={item.on} onChange={on => onChange(switchItem(item, on, light))} />
      </View>
      {adjustable && expanded && (
        <View className="border-t border-line py-4">
          <LookControls traits={light} look={item} onSet={setting => onChange(applySetting(item, setting, light))} />
        </View>
      )}
    </Card>
  );
}
