import type { DetailProps } from '../detail-props';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PickSheet, Row } from '@/components/ui';
import { sendSetting } from '@/lib/commands/send';

export function PowerCutRow({ device, blocked }: DetailProps) {
  const { t } = useTranslation('devices');
  const [open, setOpen] = useState(false);
  const { powerOn } = device.state;
  if (device.powerOnChoices.length === 0)
    return null;
  return (
    <>
      <Row
        icon="flash-off"
        tone="warning"
        label={t('powerCut.label')}
        detail={t(powerOn
          ? `powerCut.${powerOn}.label`
          : 'notSet')}
        disabled={blocked}
        onPress={() => setOpen(true)}
      />
      <PickSheet
        open={open}
        title={t('powerCut.label')}
        options={device.powerOnChoices.map(value => ({
          value,
          label: t(`powerCut.${value}.label`),
          detail: t(`powerCut.${value}.hint`),
        }))}
        value={powerOn}
        onPick={value => sendSetting(device, { cluster: 'powerOn', value })}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
