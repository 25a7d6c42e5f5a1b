import type { EventFilter } from './use-event-feed';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Screen, useContentPadding, useIsTwoPane } from '@/components/layout';
import { ConnectionBanner } from '@/features/home/components/connection-banner';
import { useSnapshot } from '@/stores/home-store';
import { EventFeed } from './components/event-feed';
import { FilterChips, FilterPanel } from './components/filters';

const PANE_GAP = 24;

export function ActivityScreen() {
  const { t } = useTranslation('activity');
  const [selection, setSelection] = useState<EventFilter>({});
  // A deleted device drops out of the filter.
  const deviceId = useSnapshot(snapshot => snapshot.devices.find(device => device.id === selection.deviceId)?.id);
  const filter = { kind: selection.kind, deviceId };
  const isTwoPane = useIsTwoPane();
  const padding = useContentPadding('wide');

  return (
    <Screen title={t('title')}>
      <View className="gap-2 pb-2" style={{ paddingHorizontal: padding.paddingHorizontal }}>
        <ConnectionBanner />
        {!isTwoPane && <FilterChips filter={filter} onChange={setSelection} />}
      </View>
      <View className="flex-1 flex-row">
        {isTwoPane && (
          <View className="w-1/3">
            <ScrollView contentContainerStyle={{ ...padding, paddingRight: PANE_GAP }}>
              <FilterPanel filter={filter} onChange={setSelection} />
            </ScrollView>
          </View>
        )}
        <View className="flex-1">
          <EventFeed
            key={`${filter.deviceId}/${filter.kind}`}
            filter={filter}
            padding={isTwoPane
              ? { ...padding, paddingLeft: 0 }
              : padding}
            onClearFilter={() => setSelection({})}
          />
        </View>
      </View>
    </Screen>
  );
}
