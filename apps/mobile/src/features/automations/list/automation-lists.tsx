import type { ReactNode } from 'react';
import type { AutomationType } from '../automation-types';
import { SECOND } from '@porchlight/contract/limits';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { TwoPane } from '@/components/layout';
import { Badge, Row, RowGroup } from '@/components/ui';
import { useServerNow } from '@/lib/time';
import { useHome, useSnapshot } from '@/stores/home-store';
import { useTimeZoneNote } from '../use-time-zone-note';
import { RuleRow } from './rule-row';
import { sortTimers } from './sort-timers';
import { TimerRow } from './timer-row';
import { useNextRunRefresh } from './use-next-run-refresh';

const CLOCK_UPDATE_INTERVAL = 30 * SECOND;

type AutomationGroupProps = { type: AutomationType; rows: ReactNode[]; footnote?: string; canAdd: boolean; onAdd: () => void };

function AutomationGroup({ type, rows, footnote, canAdd, onAdd }: AutomationGroupProps) {
  const { t } = useTranslation('automations');
  if (rows.length === 0) {
    return (
      <RowGroup title={t(`${type}.listTitle`)}>
        <Row icon="plus" label={t(`${type}.new`)} detail={t(`${type}.summary`)} disabled={!canAdd} onPress={onAdd} />
      </RowGroup>
    );
  }
  return <RowGroup title={t(`${type}.listTitle`)} action={<Badge tone="accent" label={String(rows.length)} />} footnote={footnote}>{rows}</RowGroup>;
}

export function AutomationLists({ canAdd }: { canAdd: boolean }) {
  const navigation = useNavigation();
  const timers = useSnapshot(snapshot => snapshot.timers);
  const rules = useSnapshot(snapshot => snapshot.rules);
  const { timeZone } = useHome();
  const timeZoneNote = useTimeZoneNote();
  const now = useServerNow(CLOCK_UPDATE_INTERVAL);
  useNextRunRefresh(timers, now);

  const homeTime = { now, timeZone };
  const timerRows = sortTimers(timers).map(timer => <TimerRow key={timer.id} timer={timer} homeTime={homeTime} />);
  const ruleRows = rules.map(rule => <RuleRow key={rule.id} rule={rule} homeTime={homeTime} />);
  return (
    <TwoPane first={<AutomationGroup type="timer" rows={timerRows} footnote={timeZoneNote} canAdd={canAdd} onAdd={() => navigation.navigate('TimerEditor')} />}>
      <AutomationGroup type="rule" rows={ruleRows} canAdd={canAdd} onAdd={() => navigation.navigate('RuleEditor')} />
    </TwoPane>
  );
}
