import type { PairingNews } from '@porchlight/contract/hubs';
import { LIMITS } from '@porchlight/contract/limits';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { IconDisc, useThemeColour } from '@/components/ui';
import { ResultCard } from './result-card';

/** A device that is still joining, or that the hub rejected. */
export function JoinStatusCard({ product, status }: PairingNews) {
  const { t } = useTranslation('addDevice');
  const spinnerColour = useThemeColour('accent-ink');
  const picture = status === 'joining'
    ? <ActivityIndicator aria-hidden color={spinnerColour} />
    : <IconDisc icon="alert-outline" tone="warning" size={44} />;
  return <ResultCard picture={picture} title={product ?? t('unknownProduct')} detail={t(`joinStatus.${status}`, { limit: LIMITS.devicesPerHub })} />;
}
