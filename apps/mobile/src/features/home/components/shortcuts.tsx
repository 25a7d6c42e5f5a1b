import type { IconName, Tone } from '@/components/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useColumns } from '@/components/layout';
import { IconDisc, Text, Touchable } from '@/components/ui';
import { useHomeMode } from '@/features/settings/use-home-mode';
import { switchLights } from '@/lib/commands/send';
import { useCanControl, useCanSave } from '@/stores/connection-store';
import { useIsOwner } from '@/stores/home-store';
import { useLights } from '../use-lights';

const CARD = 'min-h-15 grow basis-0 flex-row items-center gap-2.5 rounded-2xl bg-glass px-3 py-2 shadow-card';

function Face({ icon, tone, title, hint }: { icon: IconName; tone: Tone; title: string; hint?: string }) {
  return (
    <>
      <IconDisc icon={icon} tone={tone} />
      <View className="flex-1">
        <Text variant="row" className="font-semibold">{title}</Text>
        {hint !== undefined && <Text variant="caption">{hint}</Text>}
      </View>
    </>
  );
}

function ModeShortcut() {
  const { t } = useTranslation('home');
  const isOwner = useIsOwner();
  const canSave = useCanSave();
  const { mode, isPending, setMode } = useHomeMode();
  const away = mode === 'away';
  const face = {
    icon: away ? 'shield-home-outline' : 'home-account',
    tone: away ? 'info' : 'success',
    title: t(`mode.${mode}`),
  } as const;
  if (!isOwner)
    return <View className={CARD}><Face {...face} hint={t('mode.memberHint')} /></View>;
  return (
    <Touchable
      role="switch"
      aria-label={t('mode.away')}
      aria-checked={away}
      disabled={!canSave || isPending}
      className={CARD}
      onPress={() => setMode(away ? 'home' : 'away')}
    >
      {canSave
        ? <Face {...face} hint={t(`mode.${mode}Hint`)} />
        : <Face {...face} tone="neutral" />}
    </Touchable>
  );
}

function AllOffShortcut() {
  const { t } = useTranslation('home');
  const { total, lit } = useLights('all');
  const usable = useCanControl() && lit > 0;
  const title = lit > 0
    ? t('lights.on', { count: lit })
    : t('lights.none');
  return total > 0 && (
    <Touchable aria-label={t('lights.allOffLabel')} accessibilityValue={{ text: title }} disabled={!usable} className={CARD} onPress={() => switchLights('all', false)}>
      <Face
        icon={lit > 0
          ? 'lightbulb-group'
          : 'lightbulb-group-off-outline'}
        tone={usable ? 'warning' : 'neutral'}
        title={title}
        hint={usable
          ? t('lights.allOff')
          : t('lights.total', { count: total })}
      />
    </Touchable>
  );
}

export function Shortcuts() {
  if (useColumns() > 1) {
    return (
      <View className="flex-row gap-3">
        <ModeShortcut />
        <AllOffShortcut />
      </View>
    );
  }
  return (
    <View className="gap-3">
      <View className="flex-row"><ModeShortcut /></View>
      <View className="flex-row"><AllOffShortcut /></View>
    </View>
  );
}
