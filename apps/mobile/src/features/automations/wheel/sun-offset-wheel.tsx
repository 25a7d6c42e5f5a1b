import { LIMITS } from '@porchlight/contract/limits';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeDuration } from '../descriptions';
import { createRange } from './create-range';
import { NumberWheel, WheelGroup } from './number-wheel';

const STEP_MINUTES = 5;
const STANDARD_OFFSETS = createRange(-LIMITS.sunOffsetMin, LIMITS.sunOffsetMin, STEP_MINUTES);
const WHEEL_WIDTH = 256;

type SunOffsetWheelProps = { kind: 'sunrise' | 'sunset'; value: number; onChange: (offsetMin: number) => void };

export function SunOffsetWheel({ kind, value, onChange }: SunOffsetWheelProps) {
  const { t } = useTranslation('automations');
  // The API accepts any whole number of minutes, so the initial value may lie between two steps.
  const [offsets] = useState(() => [
    ...new Set([...STANDARD_OFFSETS, value]),
  ].sort((first, second) => first - second));

  function formatOffset(offsetMin: number): string {
    if (offsetMin === 0)
      return t(`wheel.at.${kind}`);
    return t(offsetMin < 0
      ? 'wheel.before'
      : 'wheel.after', {
      duration: describeDuration(Math.abs(offsetMin)),
    });
  }

  return (
    <WheelGroup>
      <NumberWheel label={t('wheel.offset')} options={offsets} value={value} width={WHEEL_WIDTH} formatValue={formatOffset} onChange={onChange} />
    </WheelGroup>
  );
}
