import type { Timer } from '@porchlight/contract/automations';
import type { HomeTime } from './run-status';
import type { Tone } from '@/components/ui';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Text } from '@/components/ui';
import { useSnapshot } from '@/stores/home-store';
import { describeTimer } from '../descriptions';
import { AutomationRow } from './automation-row';

const ACTION_TONES: Record<Timer['action'], Tone> = { on: 'accent', off: 'neutral', scene: 'success' };

export function TimerRow({ timer, homeTime }: { timer: Timer; homeTime: HomeTime }) {
  const { t } = useTranslation('automations');
  const navigation = useNavigation();
  const description = useSnapshot(snapshot => describeTimer(timer, snapshot));
  const textColour = timer.enabled ? 'text-ink' : 'text-muted';
  return (
    <AutomationRow type="timer" automation={timer} description={description} homeTime={homeTime} onPress={() => navigation.navigate('TimerEditor', { timerId: timer.id })}>
      <View className="flex-row flex-wrap items-center gap-x-2.5">
        <Text variant="headline" className={textColour}>
          {timer.kind === 'clock'
            ? timer.time
            : t(`kind.${timer.kind}`)}
        </Text>
        <Badge className="self-center" tone={timer.enabled ? ACTION_TONES[timer.action] : 'neutral'} label={t(`actionBadge.${timer.action}`)} />
      </View>
      <Text variant="row" className={textColour}>{description}</Text>
    </AutomationRow>
  );
}
