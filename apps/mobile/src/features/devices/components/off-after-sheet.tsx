import type { DetailProps } from '../detail-props';
import { LIMITS } from '@porchlight/contract/limits';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, Chip, Sheet, Stepper, Text } from '@/components/ui';
import { describeDuration } from '@/features/automations/descriptions';
import { sendSetting } from '@/lib/commands/send';

const STEPPER_MINUTES = [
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
const PRESET_MINUTES = [5, 15, 30, 60, 120];
const DEFAULT_MINUTES = 30;

export function OffAfterSheet({ device, blocked, onClose }: DetailProps & { onClose: () => void }) {
  const { t } = useTranslation('devices');
  const [minutes, setMinutes] = useState(DEFAULT_MINUTES);

  /** A `value` of 0 cancels the countdown. */
  function sendOffAfter(value: number) {
    onClose();
    void sendSetting(device, { cluster: 'offAfter', value });
  }

  const footer = (
    <>
      <Button label={t('offAfter.start')} disabled={blocked} onPress={() => sendOffAfter(minutes)} />
      {device.state.offAt !== null && <Button variant="secondary" label={t('offAfter.cancel')} disabled={blocked} onPress={() => sendOffAfter(0)} />}
    </>
  );
  return (
    <Sheet title={t('offAfter.label')} footer={footer} onClose={onClose}>
      <View className="flex-row flex-wrap justify-center gap-x-2">
        {PRESET_MINUTES.map(preset => <Chip key={preset} label={describeDuration(preset)} selected={preset === minutes} onPress={() => setMinutes(preset)} />)}
      </View>
      <Card>
        <Stepper
          label={t('offAfter.time')}
          min={0}
          max={STEPPER_MINUTES.length - 1}
          value={STEPPER_MINUTES.indexOf(minutes)}
          valueText={describeDuration(minutes)}
          onChange={index => setMinutes(STEPPER_MINUTES[index] ?? minutes)}
        />
      </Card>
      <Text variant="secondary" className="text-center">{t('offAfter.hint')}</Text>
    </Sheet>
  );
}
