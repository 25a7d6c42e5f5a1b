import type { ReactNode } from 'react';
import type { MessageComponentProps } from 'react-native-flash-message';
import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import FlashMessage from 'react-native-flash-message';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from './button';
import { useOpenQuestion } from './confirm';
import { IconDisc } from './icon';
import { Sheet } from './sheet';
import { useSheetStack } from './sheet-stack';
import { Text } from './text';

const TOAST_MS = 4000;

function Toast({ message: { type, message, description } }: MessageComponentProps) {
  const { top } = useSafeAreaInsets();
  return (
    <Animated.View key={message} entering={FadeInUp.duration(250)} style={{ paddingTop: top + 8, paddingHorizontal: 16 }}>
      <View role="alert" className="max-w-full flex-row items-center gap-3 self-center rounded-3xl border border-line bg-card py-2 pr-5 pl-2 shadow-raised">
        {type === 'success' && <IconDisc icon="check" tone="success" size={32} />}
        {type === 'danger' && <IconDisc icon="alert-outline" tone="danger" size={32} />}
        {type === 'info' && <IconDisc icon="bell-outline" tone="info" size={32} />}
        <View className="shrink">
          <Text variant="row" className="font-semibold">{message}</Text>
          {Boolean(description) && <Text variant="secondary">{description}</Text>}
        </View>
      </View>
    </Animated.View>
  );
}

function ConfirmSheet() {
  const { t } = useTranslation('common');
  const question = useOpenQuestion(state => state.question);
  if (!question)
    return null;
  return (
    <Sheet key={question.title} title={question.title} onClose={() => question.answer(false)}>
      {Boolean(question.message) && <Text className="px-2 pb-1 text-center text-muted">{question.message}</Text>}
      <View className="gap-2.5">
        <Button variant={question.destructive ? 'danger' : 'primary'} label={question.confirmLabel} onPress={() => question.answer(true)} />
        <Button variant="secondary" label={question.cancelLabel ?? t('cancel')} onPress={() => question.answer(false)} />
      </View>
    </Sheet>
  );
}

/** Hosts what rises over the app: sheets, questions and toasts. Sheets see only the contexts above it. */
export function KitProvider({ children }: { children: ReactNode }) {
  const covered = useSheetStack(({ ids }) => ids.length > 0);
  return (
    <>
      <BottomSheetModalProvider>
        <View aria-hidden={covered} collapsable={false} className="flex-1">{children}</View>
        <ConfirmSheet />
      </BottomSheetModalProvider>
      {/* A toast lies over the header, whose buttons must still take a tap. */}
      <View className="pointer-events-none absolute inset-x-0 top-0">
        <FlashMessage position="top" animated={false} hideOnPress={false} duration={TOAST_MS} MessageComponent={Toast} />
      </View>
    </>
  );
}
