import type { ScreenProps } from '@/navigation/feature';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Screen, ScreenBody, ScreenFooter, TwoPane } from '@/components/layout';
import { Button, IconButton, IconDisc, Notice, Text } from '@/components/ui';
import { signOut } from '@/lib/sync';
import { HubSection } from './components/hub-section';
import { LocationSection } from './components/location-section';
import { useClaimForm } from './use-claim-form';

export function HubSetupScreen({ navigation }: ScreenProps<'HubSetup'>) {
  const { t } = useTranslation(['hubSetup', 'shell']);
  const { form, saving, submit, formError, errorHint, getInputProps, hint, hasHome } = useClaimForm();
  return (
    <Screen
      title={t('title')}
      left={hasHome
        ? undefined
        : <IconButton icon="logout" label={t('shell:signOut')} onPress={signOut} />}
      right={!hasHome && <IconButton icon="account-outline" label={t('account')} onPress={() => navigation.navigate('Account')} />}
    >
      <ScreenBody width="wide">
        <View className="w-full max-w-4xl gap-4 self-center">
          <View className="flex-row items-center gap-4 px-1">
            <IconDisc icon="router-wireless" size={64} />
            <View className="flex-1 gap-1">
              <Text role="heading" aria-level={2} variant="headline">{t('headline')}</Text>
              <Text variant="secondary">{hint}</Text>
            </View>
          </View>
          {!hasHome && <Button compact variant="secondary" icon="email-open-outline" label={t('invitation')} className="self-start" onPress={() => navigation.navigate('Invitation')} />}
          <TwoPane first={<HubSection form={form} getInputProps={getInputProps} />}>
            <LocationSection form={form} getInputProps={getInputProps} />
          </TwoPane>
        </View>
      </ScreenBody>
      <ScreenFooter>
        {formError !== undefined && <Notice tone="danger" title={formError} detail={errorHint} />}
        <Button label={t('submit')} loading={saving} onPress={submit} />
      </ScreenFooter>
    </Screen>
  );
}
