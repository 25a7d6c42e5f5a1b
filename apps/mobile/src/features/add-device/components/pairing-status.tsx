import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Button, EmptyState, Notice, Text, useIsNarrow } from '@/components/ui';
import { usePairing } from '../use-pairing';
import { Radar } from './radar';

const COUNTDOWN_DIAMETER = { full: 280, compact: 128 };

type CountdownProps = { remainingSeconds: number; hint: string };

function FullCountdown({ remainingSeconds, hint }: CountdownProps) {
  const { t } = useTranslation('addDevice');
  const { height } = useWindowDimensions();
  return (
    <View className="grow items-center justify-center gap-5">
      <Radar remainingSeconds={remainingSeconds} size={Math.min(COUNTDOWN_DIAMETER.full, height * 0.45)} />
      <View className="max-w-sm gap-1.5 px-2">
        <Text role="heading" aria-level={2} variant="headline" className="text-center">{t('searching.title')}</Text>
        <Text variant="secondary" className="text-center">{hint}</Text>
      </View>
    </View>
  );
}

/** Leaves the first results visible without scrolling, even on a phone in landscape. */
function CompactCountdown({ remainingSeconds, hint }: CountdownProps) {
  const { t } = useTranslation('addDevice');
  const isNarrow = useIsNarrow();
  return (
    <View className="flex-row items-center gap-4">
      <Radar remainingSeconds={remainingSeconds} size={COUNTDOWN_DIAMETER.compact} />
      <View className="flex-1 gap-1">
        <Text role="heading" aria-level={2} variant="section">{t('searching.title')}</Text>
        {!isNarrow && <Text variant="secondary">{hint}</Text>}
      </View>
    </View>
  );
}

/** `hasResults` also counts devices that are still joining or were rejected; `hasDevices` does not. */
type PairingStatusProps = { hint: string; hasDevices: boolean; hasResults: boolean };

export function PairingStatus({ hint, hasDevices, hasResults }: PairingStatusProps) {
  const { t } = useTranslation(['addDevice', 'common']);
  const { remainingSeconds, error, canControl, restartPairing } = usePairing();
  const retryButton = <Button icon="refresh" label={t('common:retry')} onPress={restartPairing} />;
  if (!canControl)
    return <EmptyState icon="radar" tone="neutral" title={t('waiting.title')} hint={t('waiting.hint')} />;
  if (error)
    return <EmptyState icon="alert-outline" tone="danger" title={t('failed')} hint={error.message}>{retryButton}</EmptyState>;
  if (remainingSeconds > 0) {
    return hasResults
      ? <CompactCountdown remainingSeconds={remainingSeconds} hint={hint} />
      : <FullCountdown remainingSeconds={remainingSeconds} hint={hint} />;
  }
  if (!hasDevices)
    return <EmptyState icon="radar" tone="warning" title={t('none.title')} hint={t('none.hint')}>{retryButton}</EmptyState>;
  return <Notice tone="success" icon="check" title={t('ended.title')} action={<Button compact variant="secondary" label={t('ended.again')} onPress={restartPairing} />} />;
}
