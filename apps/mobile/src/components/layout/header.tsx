import type { ReactNode } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton, Text } from '@/components/ui';
import { useIsTab } from './tab-bar-space';
import { useContentFrame } from './use-content-frame';

export type HeaderProps = { title: string; left?: ReactNode; right?: ReactNode };

function BackButton() {
  const { t } = useTranslation('common');
  const navigation = useNavigation();
  const isTab = useIsTab();
  return !isTab && navigation.canGoBack() && <IconButton icon="arrow-left" label={t('back')} onPress={() => navigation.goBack()} />;
}

export function Header({ title, left, right }: HeaderProps) {
  const { side } = useContentFrame('wide');
  return (
    <View className="min-h-15 flex-row items-center gap-2 py-2" style={{ paddingHorizontal: side }}>
      <View className="min-w-11 flex-1 flex-row gap-2">
        {left === undefined
          ? <BackButton />
          : left}
      </View>
      <View className="max-w-[64%] shrink">
        <Text role="heading" variant="header" numberOfLines={2} maxFontSizeMultiplier={1.3} className="text-center">{title}</Text>
      </View>
      <View className="min-w-11 flex-1 flex-row justify-end gap-2">{right}</View>
    </View>
  );
}
