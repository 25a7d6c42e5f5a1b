import type { Rule } from '@porchlight/contract/automations';
import type { HomeTime } from './run-status';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, IconDisc, Text } from '@/components/ui';
import { useSnapshot } from '@/stores/home-store';
import { EVENT_ICONS } from '../automation-types';
import { describeRule } from '../descriptions';
import { AutomationRow } from './automation-row';

export function RuleRow({ rule, homeTime }: { rule: Rule; homeTime: HomeTime }) {
  const { t } = useTranslation('automations');
  const navigation = useNavigation();
  const description = useSnapshot(snapshot => describeRule(rule, snapshot));
  const { icon, tone } = EVENT_ICONS[rule.event];
  const hasWindow = rule.windowStart !== null;
  return (
    <AutomationRow
      type="rule"
      automation={rule}
      description={description}
      homeTime={homeTime}
      leading={<IconDisc icon={icon} tone={rule.enabled ? tone : 'neutral'} size={40} />}
      onPress={() => navigation.navigate('RuleEditor', { ruleId: rule.id })}
    >
      <Text variant="row" className={rule.enabled ? 'text-ink' : 'text-muted'}>{description}</Text>
      {(hasWindow || rule.awayOnly) && (
        <View className="flex-row flex-wrap gap-1.5">
          {hasWindow && <Badge icon="clock-outline" label={t('conditions.windowRange', { start: rule.windowStart, end: rule.windowEnd })} />}
          {rule.awayOnly && <Badge icon="shield-home-outline" label={t('conditions.awayOnly')} />}
        </View>
      )}
    </AutomationRow>
  );
}
