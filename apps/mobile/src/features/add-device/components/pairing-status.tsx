import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { Button, EmptyState, Text } from '@/components/ui';
import { usePairing } from '../use-pairing';
import { Radar } from './radar';

export function PairingStatus({ hint, hasDevices }: { hint: string; hasDevices: boolean }) {
  const { t } = useTranslation(['addDevice', 'common']);
  const { remainingSeconds, error, canControl, restartPairing } = usePairing();
  const retryButton = <Button icon="refresh" label={t('common:retry')} onPress={restartPairing} />;
  if (!canControl)
    return <EmptyState icon="radar" tone="neutral" title={t('waiting.title')} hint={t('waiting.hint')} />;
  if (error)
    return <EmptyState icon="alert-outline" tone="danger" title={t('failed')} hint={error.message}>{retryButton}</EmptyState>;
  if (remainingSeconds > 0) {
    return (
      <View className={twMerge('items-center justify-center gap-5 pt-2', !hasDevices && 'grow pb-12')}>
        <Radar remainingSeconds={remainingSeconds} size={hasDevices ? 190 : 280} />
        <View className="max-w-sm gap-1.5 px-2">
          <Text role="heading" aria-level={2} variant="headline" className="text-center">{t('searching.title')}</Text>
          <Text variant="secondary" className="text-center">{hint}</Text>
        </View>
      </View>
    );
  }
  if (!hasDevices)
    return <EmptyState icon="radar" tone="warning" title={t('none.title')} hint={t('none.hint')}>{retryButton}</EmptyState>;
  return (
    <View>
      <EmptyState icon="check" title={t('ended.title')}>
        <Button variant="secondary" icon="refresh" label={t('ended.again')} onPress={restartPairing} />
      </EmptyState>
    </View>
  );
}
