import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, IconButton, PickSheet, Text, Touchable, useIsNarrow } from '@/components/ui';
import { refreshAccount, switchHome } from '@/lib/sync';
import { useCanControl, useCanSave } from '@/stores/connection-store';
import { useHome, useIsOwner } from '@/stores/home-store';
import { useHomes } from '@/stores/session-store';

function HomeName() {
  const { t } = useTranslation('home');
  const home = useHome();
  const homes = useHomes();
  const reachable = useCanSave();
  const [choosing, setChoosing] = useState(false);
  const isNarrow = useIsNarrow();
  const name = <Text role="heading" variant={isNarrow ? 'section' : 'headline'} numberOfLines={2} maxFontSizeMultiplier={1.3} className="shrink">{home.name}</Text>;
  if (homes.length < 2)
    return name;

  function choose() {
    setChoosing(true);
    void refreshAccount();
  }

  return (
    <>
      {/* Only one home is cached, so changing to another needs the server. */}
      <Touchable aria-label={t('homes.switch', { name: home.name })} disabled={!reachable} className="min-h-11 shrink flex-row items-center gap-1" onPress={choose}>
        {name}
        {reachable && <Icon name="chevron-down" size={24} />}
      </Touchable>
      <PickSheet
        open={choosing}
        title={t('homes.title')}
        options={homes.map(({ id, name, role }) => ({
          value: id,
          label: name,
          detail: t(`homes.${role}`),
          icon: 'home-variant-outline' as const,
        }))}
        value={home.id}
        onPick={id => id !== home.id && switchHome(id)}
        onClose={() => setChoosing(false)}
      />
    </>
  );
}

export function HomeHeader() {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  const canControl = useCanControl();
  return (
    <View className="min-h-15 flex-row items-center gap-2 py-2">
      <View className="flex-1 flex-row pl-1"><HomeName /></View>
      <IconButton icon="lightning-bolt-outline" label={t('power')} onPress={() => navigation.navigate('Power')} />
      {isOwner && <IconButton icon="plus" label={t('addDevice')} disabled={!canControl} onPress={() => navigation.navigate('AddDevice')} />}
    </View>
  );
}
