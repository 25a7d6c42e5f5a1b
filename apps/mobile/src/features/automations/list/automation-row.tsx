import type { Rule, Timer } from '@porchlight/contract/automations';
import type { ReactNode } from 'react';
import type { AutomationType } from '../automation-types';
import type { HomeTime } from './run-status';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Card, Switch, Text, Touchable, useIsNarrow } from '@/components/ui';
import { useWrite } from '@/lib/api/hooks';
import { useCanSave } from '@/stores/connection-store';
import { AUTOMATION_ROUTES } from '../automation-types';
import { describeRunStatus } from './run-status';

type AutomationRowProps = {
  type: AutomationType;
  automation: Timer | Rule;
  /** The automation as a sentence, which labels its switch. */
  description: string;
  homeTime: HomeTime;
  leading?: ReactNode;
  children: ReactNode;
  onPress: () => void;
};

function FlagStatus({ flag }: { flag: NonNullable<Rule['flag']> }) {
  const { t } = useTranslation('automations');
  return (
    <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
      <Badge tone="danger" icon="alert-circle-outline" label={t(`flag.${flag}.label`)} />
      <Text variant="caption">{t('flag.rowHint')}</Text>
    </View>
  );
}

export function AutomationRow({ type, automation, description, homeTime, leading, children, onPress }: AutomationRowProps) {
  const { id, flag } = automation;
  const canSave = useCanSave();
  const isNarrow = useIsNarrow();
  const update = useWrite(AUTOMATION_ROUTES[type].change, { refreshesHome: true });
  // FlashList recycles this component, so a pending update may belong to another automation.
  const pendingEnabled = update.isPending && update.variables.params.id === id
    ? update.variables.body.enabled
    : undefined;
  return (
    <Card className="grow flex-row items-center p-0 pr-4">
      <Touchable className="flex-1 flex-row gap-3 self-stretch py-3.5 pr-3 pl-4" onPress={onPress}>
        {!isNarrow && leading}
        <View className="flex-1 gap-1.5">
          {children}
          {flag
            ? <FlagStatus flag={flag} />
            : <Text variant="caption">{describeRunStatus(automation, homeTime)}</Text>}
        </View>
      </Touchable>
      <Switch
        label={description}
        value={pendingEnabled ?? automation.enabled}
        disabled={!canSave || flag !== null}
        onChange={enabled => update.mutate({
          params: { id },
          body: { enabled },
        })}
      />
    </Card>
  );
}
