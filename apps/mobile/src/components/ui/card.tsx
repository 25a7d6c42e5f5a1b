import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { Text } from './text';

export function Card({ className, ...props }: ViewProps) {
  return <View className={twMerge('rounded-2xl bg-card p-4 shadow-card', className)} {...props} />;
}

type SectionProps = { title?: string; action?: ReactNode; footnote?: string; children: ReactNode };

export function Section({ title, action, footnote, children }: SectionProps) {
  return (
    <View className="gap-2.5">
      {Boolean(title) && (
        <View className="flex-row items-center justify-between gap-3 px-1">
          <Text role="heading" aria-level={2} variant="section" className="shrink">{title}</Text>
          {action}
        </View>
      )}
      {children}
      {Boolean(footnote) && <Text variant="secondary" className="px-1">{footnote}</Text>}
    </View>
  );
}
