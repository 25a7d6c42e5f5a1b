import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Row, RowGroup } from '@/components/ui';
import { useHome, useIsOwner } from '@/stores/home-store';
import { formatTariff } from '../format';

export function TariffRow() {
  const { t } = useTranslation('power');
  const navigation = useNavigation();
  const { tariffPerKwh, currency } = useHome();
  const isOwner = useIsOwner();
  const hint = t(isOwner ? 'tariff.ownerHint' : 'tariff.memberHint');
  return (
    <RowGroup>
      <Row
        icon="wallet-outline"
        tone="success"
        label={t('tariff.label')}
        detail={tariffPerKwh === null
          ? hint
          : formatTariff(tariffPerKwh, currency)}
        onPress={isOwner
          ? () => navigation.navigate('Tariff')
          : undefined}
      />
    </RowGroup>
  );
}
