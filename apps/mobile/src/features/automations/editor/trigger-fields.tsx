import type { Rule } from '@porchlight/contract/automations';
import type { RuleValues } from './form-values';
import type { AutomationForm } from './use-automation-form';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DEVICE_ICONS } from '@/components/art/device-icons';
import { ChoiceRow, ErrorText, PickSheet, Row, RowGroup, Section } from '@/components/ui';
import { useRoomName } from '@/features/devices/use-room-name';
import { useSortedDevices } from '@/features/devices/use-sorted-devices';
import { EVENT_ICONS } from '../automation-types';
import { SENSOR_EVENTS } from './form-values';
import { MinutesRow } from './picker-rows';

const DEFAULT_NO_MOTION_MINUTES = 10;

export function TriggerFields({ form: { values, errors, setValues } }: { form: AutomationForm<RuleValues> }) {
  const { t } = useTranslation('automations');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const getRoomName = useRoomName();
  const sensors = useSortedDevices().filter(device => device.type in SENSOR_EVENTS);
  const sensor = sensors.find(({ id }) => id === values.sensorId);
  const sensorOptions = sensors.map(device => ({
    value: device.id,
    label: device.name,
    detail: getRoomName(device),
    ...DEVICE_ICONS[device.type],
  }));

  function selectEvent(event: Rule['event']) {
    setValues({ event });
    if (event === 'noMotion' && values.noMotionMin === null)
      setValues({ noMotionMin: DEFAULT_NO_MOTION_MINUTES });
  }

  function selectSensor(sensorId: string) {
    setValues({ sensorId });
    const sensorType = sensors.find(({ id }) => id === sensorId)?.type;
    const supportedEvents = sensorType && SENSOR_EVENTS[sensorType];
    if (supportedEvents && !supportedEvents.includes(values.event))
      selectEvent(supportedEvents[0]);
  }

  return (
    <Section title={t('editor.when')}>
      <RowGroup>
        <Row {...DEVICE_ICONS[sensor?.type ?? 'motion']} label={t('trigger.sensor')} detail={sensor?.name ?? t('editor.notChosen')} onPress={() => setIsPickerOpen(true)} />
      </RowGroup>
      <ErrorText message={errors.sensorId} />
      {sensor && (
        <RowGroup>
          {SENSOR_EVENTS[sensor.type]?.map(event => (
            <ChoiceRow key={event} {...EVENT_ICONS[event]} label={t(`trigger.event.${event}`)} selected={event === values.event} onPress={() => selectEvent(event)} />
          ))}
          {values.event === 'noMotion' && values.noMotionMin !== null && (
            <MinutesRow label={t('trigger.noMotionMinutes')} value={values.noMotionMin} onChange={noMotionMin => setValues({ noMotionMin })} />
          )}
        </RowGroup>
      )}
      <PickSheet
        open={isPickerOpen}
        title={t('trigger.sensor')}
        options={sensorOptions}
        emptyText={t('trigger.noSensors')}
        value={values.sensorId}
        onPick={selectSensor}
        onClose={() => setIsPickerOpen(false)}
      />
    </Section>
  );
}
