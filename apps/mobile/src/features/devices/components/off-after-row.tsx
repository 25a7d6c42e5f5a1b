import type { TFunction } from 'i18next';
import type { DetailProps } from '../detail-props';
import { LIMITS, MINUTE, SECOND } from '@porchlight/contract/limits';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, Chip, Row, Sheet, Stepper, Text } from '@/components/ui';
import { sendSetting } from '@/lib/commands/send';
import { useServerNow } from '@/lib/time';

const STEPS = [
  1,
  2,
  3,
  4,
  5,
  10,
  15,
  20,
  25,
  30,
  35,
  40,
  45,
  50,
  55,
  60,
  75,
  90,
  105,
  120,
  150,
  180,
  240,
  300,
  360,
  480,
  600,
  720,
  LIMITS.offAfterMin,
];
const SHORTCUTS = [5, 15, 30, 60, 120];

function duration(t: TFunction<'devices'>, total: number): string {
  const hours = Math.floor(total / 60);
  const minutes = total % 60;
  return [hours > 0 && t('hours', { value: hours }), minutes > 0 && t('minutes', { value: minutes })].filter(Boolean).join(' ');
}

function OffAfterSheet({ device, blocked, onClose }: DetailProps & { onClose: () => void }) {
  const { t } = useTranslation('devices');
  const [minutes, setMinutes] = useState(30);

  function send(value: number) {
    onClose();
    void sendSetting(device, { cluster: 'offAfter', value });
  }

  const footer = (
    <>
      <Button label={t('offAfter.start')} disabled={blocked} onPress={() => send(minutes)} />
      {device.state.offAt !== null && <Button variant="secondary" label={t('offAfter.cancel')} disabled={blocked} onPress={() => send(0)} />}
    </>
  );
  return (
    <Sheet title={t('offAfter.label')} footer={footer} onClose={onClose}>
      <View className="flex-row flex-wrap justify-center gap-x-2">
        {SHORTCUTS.map(value => <Chip key={value} label={duration(t, value)} selected={value === minutes} onPress={() => setMinutes(value)} />)}
      </View>
      <Card>
        <Stepper label={t('offAfter.time')} min={0} max={STEPS.length - 1} value={STEPS.indexOf(minutes)} valueText={duration(t, minutes)} onChange={index => setMinutes(STEPS[index] ?? minutes)} />
      </Card>
      <Text variant="secondary" className="text-center">{t('offAfter.hint')}</Text>
    </Sheet>
  );
}

export function OffAfterRow({ device, blocked }: DetailProps) {
  const { t } = useTranslation('devices');
  const [open, setOpen] = useState(false);
  const now = useServerNow(5 * SECOND);
  const { on, offAt } = device.state;
  const idle = t(on ? 'offAfter.idle' : 'offAfter.needsOn');
  const left = offAt && t('offAfter.left', {
    time: duration(t, Math.max(1, Math.round((Date.parse(offAt) - now) / MINUTE))),
  });
  return (
    <>
      <Row icon="timer-outline" tone="accent" label={t('offAfter.label')} detail={left ?? idle} disabled={blocked || (!on && !offAt)} onPress={() => setOpen(true)} />
      {open && <OffAfterSheet device={device} blocked={blocked} onClose={() => setOpen(false)} />}
    </>
  );
}
