import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState } from '@/components/ui';
import { useCanControl } from '@/stores/connection-store';
import { useIsOwner, useSnapshot } from '@/stores/home-store';

export function NoDevices() {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  const canControl = useCanControl();
  const elsewhere = useSnapshot(snapshot => snapshot.devices.length > 0);
  if (elsewhere)
    return <EmptyState icon="sofa-outline" title={t('empty.roomTitle')} hint={t('empty.roomHint')} />;
  return (
    <EmptyState icon="lightbulb-on-outline" title={t('empty.title')} hint={t(isOwner ? 'empty.ownerHint' : 'empty.memberHint')}>
      {isOwner && <Button icon="plus" label={t('addDevice')} disabled={!canControl} onPress={() => navigation.navigate('AddDevice')} />}
    </EmptyState>
  );
}
