import type { DetailProps } from '../detail-props';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Row } from '@/components/ui';
import { describeDuration } from '@/features/automations/descriptions';
import { useMinutesUntil } from '../use-minutes-until';
import { OffAfterSheet } from './off-after-sheet';

function RemainingTime({ offAt }: { offAt: string }) {
  const { t } = useTranslation('devices');
  const remainingMinutes = useMinutesUntil(offAt);
  return (
    <Badge
      tone="accent"
      label={t('offAfter.left', {
        time: describeDuration(remainingMinutes),
      })}
      className="self-center"
    />
  );
}

export function OffAfterRow({ device, blocked }: DetailProps) {
  const { t } = useTranslation('devices');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { on, offAt } = device.state;
  const idleHint = t(on ? 'offAfter.idle' : 'offAfter.needsOn');
  return (
    <>
      <Row
        icon="timer-outline"
        label={t('offAfter.label')}
        detail={offAt
          ? t('offAfter.running')
          : idleHint}
        trailing={offAt
          ? <RemainingTime offAt={offAt} />
          : undefined}
        disabled={blocked || (!on && !offAt)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <OffAfterSheet device={device} blocked={blocked} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
