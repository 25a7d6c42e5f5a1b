import type { EventRowData } from '../feed-rows';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { IconDisc, Text, Touchable, useHasSpaceForIcon, useIsNarrow } from '@/components/ui';
import { formatInZone } from '@/lib/time';
import { useHome, useSnapshot } from '@/stores/home-store';
import { TOPIC_ICONS } from '../event-icons';

const CONTENT_CLASSES = 'min-h-16 flex-row items-center gap-3 px-4 py-2.5';

/** The list is virtualised, so each row draws its own slice of the day's card. */
export function EventRow({ row: { event, isFirstOfDay, isLastOfDay } }: { row: EventRowData }) {
  const { t } = useTranslation('activity');
  const navigation = useNavigation();
  const { timeZone } = useHome();
  const deviceId = useSnapshot(snapshot => snapshot.devices.find(device => device.id === event.deviceId)?.id);
  const source = event.kind === 'hub' && event.source === 'sensor'
    ? 'hub'
    : event.source;
  const isNarrow = useIsNarrow();
  const hasSpaceForIcon = useHasSpaceForIcon();
  const time = <Text variant="secondary" className="tabular-nums">{formatInZone(event.at, timeZone, 'HH:mm')}</Text>;
  const content = (
    <>
      {hasSpaceForIcon && <IconDisc {...TOPIC_ICONS[event.topic]} size={40} />}
      <View className="flex-1">
        <Text variant="row">{event.summary}</Text>
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text variant="secondary" className="shrink">
            {event.actor
              ? t('actor', { context: source, name: event.actor })
              : t(`sources.${source}`)}
          </Text>
          {isNarrow && time}
        </View>
      </View>
      {!isNarrow && time}
    </>
  );
  return (
    <View className={twMerge(isLastOfDay && 'pb-6')}>
      <View className={twMerge('border-x border-b border-line bg-glass', isFirstOfDay && 'rounded-t-2xl border-t', isLastOfDay && 'rounded-b-2xl')}>
        {deviceId
          ? <Touchable className={CONTENT_CLASSES} accessibilityHint={t('openDevice')} onPress={() => navigation.navigate('DeviceDetail', { deviceId })}>{content}</Touchable>
          : <View accessible className={CONTENT_CLASSES}>{content}</View>}
      </View>
    </View>
  );
}
