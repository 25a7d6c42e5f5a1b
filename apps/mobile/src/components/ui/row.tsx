import type { ReactNode } from 'react';
import type { IconName } from './icon';
import type { SwitchProps } from './switch';
import type { Tone } from './use-theme-colour';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { Card, Section } from './card';
import { Icon, IconDisc } from './icon';
import { SwitchTrack } from './switch';
import { Text } from './text';
import { Touchable } from './touchable';
import { useHasSpaceForIcon, useIsNarrow } from './use-is-narrow';

const ROW = 'min-h-14 flex-row items-center gap-3 border-t border-line px-4 py-2.5';

type RowLabelProps = {
  label: string;
  detail?: string;
  icon?: IconName;
  tone?: Tone;
  /** A picture in place of the icon. */
  leading?: ReactNode;
  destructive?: boolean;
};

/** `value` and `trailing` follow the label, or go below it if the row is narrow. */
type RowContentProps = RowLabelProps & { value?: string; trailing?: ReactNode };

function RowContent({ label, detail, value, icon, tone, leading, trailing, destructive }: RowContentProps) {
  const isNarrow = useIsNarrow();
  const hasSpaceForIcon = useHasSpaceForIcon();
  return (
    <>
      {hasSpaceForIcon && leading}
      {hasSpaceForIcon && icon && <IconDisc icon={icon} tone={destructive ? 'danger' : tone} />}
      <View className="flex-1">
        <Text variant="row" className={twMerge(destructive && 'text-danger')}>{label}</Text>
        {Boolean(detail) && <Text variant="secondary">{detail}</Text>}
        {Boolean(value) && isNarrow && <Text variant="secondary">{value}</Text>}
        {Boolean(trailing) && isNarrow && <View className="flex-row pt-1.5">{trailing}</View>}
      </View>
      {Boolean(value) && !isNarrow && <Text variant="secondary" className="max-w-[45%] text-right">{value}</Text>}
      {!isNarrow && trailing}
    </>
  );
}

type RowProps = RowContentProps & { onPress?: () => void; disabled?: boolean };

export function Row({ onPress, disabled, ...contentProps }: RowProps) {
  const content = <RowContent {...contentProps} />;
  if (!onPress)
    return <View className={ROW}>{content}</View>;
  return (
    <Touchable disabled={disabled} className={twMerge(ROW, disabled && 'opacity-50')} onPress={onPress}>
      {content}
      {contentProps.trailing === undefined && !contentProps.destructive && <Icon name="chevron-right" size={20} colour="outline" />}
    </Touchable>
  );
}

export function SwitchRow({ value, onChange, disabled, ...label }: RowLabelProps & SwitchProps) {
  return (
    <Touchable role="switch" aria-label={label.label} accessibilityHint={label.detail} aria-checked={value} disabled={disabled} haptic="select" className={twMerge(ROW, disabled && 'opacity-50')} onPress={() => onChange(!value)}>
      <RowContent {...label} />
      <SwitchTrack value={value} />
    </Touchable>
  );
}

type ChoiceRowProps = RowLabelProps & { selected: boolean; multiple?: boolean; onPress: () => void; disabled?: boolean };

export function ChoiceRow({ selected, multiple, onPress, disabled, ...label }: ChoiceRowProps) {
  return (
    <Touchable role={multiple ? 'checkbox' : 'radio'} aria-label={label.label} accessibilityHint={label.detail} aria-checked={selected} disabled={disabled} haptic="select" className={twMerge(ROW, disabled && 'opacity-50')} onPress={onPress}>
      <RowContent {...label} />
      <View className={twMerge('size-6 items-center justify-center rounded-full border-[1.5px] border-outline', multiple && 'rounded-lg', selected && 'border-accent bg-accent')}>
        {selected && <Icon name="check-bold" size={15} colour="on-accent" />}
      </View>
    </Touchable>
  );
}

type RowGroupProps = { title?: string; action?: ReactNode; footnote?: string; children: ReactNode };

export function RowGroup({ children, ...section }: RowGroupProps) {
  return (
    <Section {...section}>
      <Card className="p-0">
        {/* Every row draws the line above it, and the first one's is clipped. */}
        <View className="overflow-hidden rounded-2xl">
          <View className="-mt-px">{children}</View>
        </View>
      </Card>
    </Section>
  );
}
