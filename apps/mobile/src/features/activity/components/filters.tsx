import type { EventKind } from '@porchlight/contract/events';
import type { EventFilter } from '../use-event-feed';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, ChipRow, ChoiceRow, Row, RowGroup } from '@/components/ui';
import { useDevice } from '@/stores/use-device';
import { KIND_ICONS } from '../event-icons';
import { DeviceFilterSheet } from './device-filter-sheet';

type FilterProps = { filter: EventFilter; onChange: (filter: EventFilter) => void };

const KINDS: EventKind[] = [
  'sensor',
  'state',
  'automation',
  'voice',
  'ifttt',
  'hub',
];

function useDeviceFilter({ filter, onChange }: FilterProps) {
  const { t } = useTranslation('activity');
  const [isOpen, setIsOpen] = useState(false);
  return {
    label: useDevice(filter.deviceId)?.name ?? t('filter.allDevices'),
    openSheet: () => setIsOpen(true),
    sheet: isOpen && <DeviceFilterSheet deviceId={filter.deviceId} onPick={deviceId => onChange({ ...filter, deviceId })} onClose={() => setIsOpen(false)} />,
  };
}

export function FilterChips({ filter, onChange }: FilterProps) {
  const { t } = useTranslation('activity');
  const { label, openSheet, sheet } = useDeviceFilter({ filter, onChange });
  return (
    <>
      <ChipRow label={t('filter.label')}>
        <Chip role="button" label={label} aria-label={t('filter.deviceLabel', { name: label })} trailingIcon="chevron-down" selected={filter.deviceId !== undefined} onPress={openSheet} />
        <View className="my-3 w-px bg-outline opacity-40" />
        <Chip label={t('filter.allKinds')} selected={!filter.kind} onPress={() => onChange({ ...filter, kind: undefined })} />
        {KINDS.map(kind => <Chip key={kind} label={t(`kinds.${kind}`)} selected={filter.kind === kind} onPress={() => onChange({ ...filter, kind })} />)}
      </ChipRow>
      {sheet}
    </>
  );
}

export function FilterPanel({ filter, onChange }: FilterProps) {
  const { t } = useTranslation('activity');
  const { label, openSheet, sheet } = useDeviceFilter({ filter, onChange });
  return (
    <View className="gap-6">
      <RowGroup title={t('filter.device')}>
        <Row icon="devices" tone="neutral" label={label} onPress={openSheet} />
      </RowGroup>
      <RowGroup title={t('filter.kind')}>
        <ChoiceRow icon="timeline-text-outline" tone="neutral" label={t('filter.allKinds')} selected={!filter.kind} onPress={() => onChange({ ...filter, kind: undefined })} />
        {KINDS.map(kind => <ChoiceRow key={kind} {...KIND_ICONS[kind]} label={t(`kinds.${kind}`)} selected={filter.kind === kind} onPress={() => onChange({ ...filter, kind })} />)}
      </RowGroup>
      {sheet}
    </View>
  );
}
