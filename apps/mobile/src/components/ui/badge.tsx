import type { ReactNode } from 'react';
import type { IconName } from './icon';
import type { Tone } from './use-theme-colour';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { Icon } from './icon';
import { Text } from './text';
import { useHasSpaceForIcon, useIsNarrow } from './use-is-narrow';
import { TONES } from './use-theme-colour';

type BadgeProps = { label: string; tone?: Tone; icon?: IconName; className?: string };

export function Badge({ label, tone = 'neutral', icon, className }: BadgeProps) {
  const { ground, text, ink } = TONES[tone];
  return (
    <View className={twMerge('max-w-full flex-row items-center gap-1 self-start rounded-full px-2.5 py-1', ground, className)}>
      {icon && <Icon name={icon} size={14} colour={ink} />}
      <Text variant="caption" className={`shrink font-semibold ${text}`}>{label}</Text>
    </View>
  );
}

type NoticeProps = { title: string; detail?: string; tone?: Tone; icon?: IconName; action?: ReactNode; className?: string };

/** A message that stays for as long as it is true. */
export function Notice({ title, detail, tone = 'warning', icon = 'alert-circle-outline', action, className }: NoticeProps) {
  const isNarrow = useIsNarrow();
  const hasSpaceForIcon = useHasSpaceForIcon();
  const { ground, text, ink } = TONES[tone];
  return (
    <View role="status" aria-live="polite" className={twMerge('flex-row items-center gap-3 rounded-2xl px-4 py-3', ground, className)}>
      {hasSpaceForIcon && <Icon name={icon} colour={ink} />}
      <View className="flex-1">
        <Text variant="row" className={`font-semibold ${text}`}>{title}</Text>
        {Boolean(detail) && <Text variant="secondary" className={text}>{detail}</Text>}
        {isNarrow && Boolean(action) && <View className="items-start pt-2">{action}</View>}
      </View>
      {!isNarrow && action}
    </View>
  );
}
