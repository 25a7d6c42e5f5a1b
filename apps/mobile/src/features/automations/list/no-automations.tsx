import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, EmptyState } from '@/components/ui';
import { useCanAdd } from './use-can-add';

export function NoAutomations() {
  const { t } = useTranslation('automations');
  const navigation = useNavigation();
  const canAdd = useCanAdd();
  return (
    <EmptyState icon="clock-outline" title={t('empty.title')} hint={t('empty.hint')}>
      <View className="gap-2.5">
        <Button icon="clock-plus-outline" label={t('timer.new')} disabled={!canAdd} onPress={() => navigation.navigate('TimerEditor')} />
        <Button variant="secondary" icon="motion-sensor" label={t('rule.new')} disabled={!canAdd} onPress={() => navigation.navigate('RuleEditor')} />
      </View>
    </EmptyState>
  );
}
