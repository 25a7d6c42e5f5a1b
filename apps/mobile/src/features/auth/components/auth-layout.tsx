import type { ReactNode } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Logo } from '@/components/art/logo';
import { Screen, ScreenBody } from '@/components/layout';
import { IconButton, Text } from '@/components/ui';

export function AuthLayout({ title, hint, children }: { title: string; hint?: string; children: ReactNode }) {
  const { t } = useTranslation('common');
  const navigation = useNavigation();
  return (
    <Screen>
      <ScreenBody width="wide" className="gap-2">
        {navigation.canGoBack() && <IconButton icon="arrow-left" label={t('back')} onPress={() => navigation.goBack()} />}
        <View className="w-full max-w-md grow justify-center gap-6 self-center">
          <View className="gap-2 px-2">
            <Logo size={96} />
            <Text role="heading" variant="display" className="pt-2">{title}</Text>
            {Boolean(hint) && <Text className="text-muted">{hint}</Text>}
          </View>
          <View className="gap-4 rounded-3xl border border-line bg-glass p-5 shadow-card">{children}</View>
        </View>
      </ScreenBody>
    </Screen>
  );
}
