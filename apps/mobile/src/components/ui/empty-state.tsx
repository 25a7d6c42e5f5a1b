import type { ReactNode } from 'react';
import type { IconName } from './icon';
import type { Tone } from './use-theme-colour';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from './button';
import { IconDisc } from './icon';
import { Text } from './text';

type EmptyStateProps = { icon: IconName; tone?: Tone; title: string; hint?: string; children?: ReactNode };

export function EmptyState({ icon, tone, title, hint, children }: EmptyStateProps) {
  return (
    <View className="w-full max-w-sm grow items-center justify-center gap-5 self-center px-4 py-10">
      <IconDisc icon={icon} tone={tone} size={80} />
      <View className="gap-1.5">
        <Text role="heading" aria-level={2} variant="section" className="text-center">{title}</Text>
        {Boolean(hint) && <Text variant="secondary" className="text-center">{hint}</Text>}
      </View>
      {children}
    </View>
  );
}

type ErrorStateProps = { title?: string; message?: string; onRetry: () => void };

export function ErrorState({ title, message, onRetry }: ErrorStateProps) {
  const { t } = useTranslation('common');
  return (
    <EmptyState icon="cloud-alert" tone="danger" title={title ?? t('loadFailed.title')} hint={message ?? t('loadFailed.hint')}>
      <Button variant="secondary" icon="refresh" label={t('retry')} onPress={onRetry} />
    </EmptyState>
  );
}
