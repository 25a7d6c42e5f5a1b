import type { ReactNode } from 'react';
import { LIMITS } from '@porchlight/contract/limits';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Row, Sheet } from '@/components/ui';
import { createRange } from '../wheel/create-range';
import { NumberWheel, WheelGroup } from '../wheel/number-wheel';
import { TimeWheels } from '../wheel/time-wheels';

const DURATIONS_IN_MINUTES = createRange(1, LIMITS.noMotionMin);
const DURATION_WHEEL_WIDTH = 200;

type PickerRowProps<Value> = { label: string; value: Value; onChange: (value: Value) => void };

/** An indented row that shows `valueText`, and opens `children` in a sheet. */
function SheetRow({ label, valueText, children }: { label: string; valueText: string; children: ReactNode }) {
  const { t } = useTranslation('common');
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  return (
    <>
      <Row leading={<View className="w-9" />} label={label} value={valueText} onPress={() => setIsOpen(true)} />
      <Sheet open={isOpen} title={label} footer={<Button label={t('done')} onPress={closeSheet} />} onClose={closeSheet}>{children}</Sheet>
    </>
  );
}

export function TimeRow({ label, value, onChange }: PickerRowProps<string>) {
  return <SheetRow label={label} valueText={value}><TimeWheels value={value} onChange={onChange} /></SheetRow>;
}

export function MinutesRow({ label, value, onChange }: PickerRowProps<number>) {
  const { t } = useTranslation('automations');
  const formatMinutes = (minutes: number) => t('duration.minutes', { minutes });
  return (
    <SheetRow label={label} valueText={formatMinutes(value)}>
      <WheelGroup>
        <NumberWheel label={label} options={DURATIONS_IN_MINUTES} value={value} width={DURATION_WHEEL_WIDTH} formatValue={formatMinutes} onChange={onChange} />
      </WheelGroup>
    </SheetRow>
  );
}
