import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Row, RowGroup, Sheet } from '@/components/ui';

export function AddAutomationSheet({ open, onClose }: { open: boolean; onClose: () => void }) {
  const { t } = useTranslation('automations');
  const navigation = useNavigation();

  function openEditor(screenName: 'TimerEditor' | 'RuleEditor') {
    onClose();
    navigation.navigate(screenName);
  }

  return (
    <Sheet open={open} title={t('add')} onClose={onClose}>
      <RowGroup>
        <Row icon="clock-outline" tone="warning" label={t('timer.new')} detail={t('timer.summary')} onPress={() => openEditor('TimerEditor')} />
        <Row icon="motion-sensor" tone="info" label={t('rule.new')} detail={t('rule.summary')} onPress={() => openEditor('RuleEditor')} />
      </RowGroup>
    </Sheet>
  );
}
