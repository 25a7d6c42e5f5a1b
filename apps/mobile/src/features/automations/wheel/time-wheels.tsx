import { useTranslation } from 'react-i18next';
import { createRange } from './create-range';
import { NumberWheel, WheelGroup, WheelText } from './number-wheel';

const HOURS = createRange(0, 23);
const MINUTES = createRange(0, 59);
const WHEEL_WIDTH = 84;

function formatTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

function formatTime(hour: number, minute: number): string {
  return `${formatTwoDigits(hour)}:${formatTwoDigits(minute)}`;
}

/** `value` has the format HH:MM. */
export function TimeWheels({ value, onChange }: { value: string; onChange: (time: string) => void }) {
  const { t } = useTranslation('automations');
  const [hour = 0, minute = 0] = value.split(':').map(Number);
  return (
    <WheelGroup>
      <NumberWheel label={t('wheel.hour')} options={HOURS} value={hour} width={WHEEL_WIDTH} formatValue={formatTwoDigits} onChange={newHour => onChange(formatTime(newHour, minute))} />
      <WheelText>:</WheelText>
      <NumberWheel label={t('wheel.minute')} options={MINUTES} value={minute} width={WHEEL_WIDTH} formatValue={formatTwoDigits} onChange={newMinute => onChange(formatTime(hour, newMinute))} />
    </WheelGroup>
  );
}
