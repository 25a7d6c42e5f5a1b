import type { ScreenProps } from '@/navigation/feature';
import { formatHubId } from '@porchlight/contract/typed-input';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Screen, ScreenBody, ScreenFooter } from '@/components/layout';
import { Button, Card, ErrorText, FieldError, FormTextField, IconButton, IconDisc, RowGroup, Section, Text } from '@/components/ui';
import { signOut } from '@/lib/sync';
import { DegreesField, LocateButton } from './components/location-fields';
import { ScanButton } from './components/scan-button';
import { TimeZoneRow } from './components/time-zone-row';
import { useClaimForm } from './use-claim-form';

export function HubSetupScreen({ navigation }: ScreenProps<'HubSetup'>) {
  const { t } = useTranslation(['hubSetup', 'shell']);
  const { form, saving, submit, formError, getInputProps, hint, hasHome } = useClaimForm();
  return (
    <Screen
      title={t('title')}
      left={hasHome
        ? undefined
        : <IconButton icon="logout" label={t('shell:signOut')} onPress={signOut} />}
      right={!hasHome && <IconButton icon="account-outline" label={t('account')} onPress={() => navigation.navigate('Account')} />}
    >
      <ScreenBody>
        <View className="flex-row items-center gap-4 px-1">
          <IconDisc icon="router-wireless" size={64} />
          <View className="flex-1 gap-1">
            <Text role="heading" aria-level={2} variant="headline">{t('headline')}</Text>
            <Text variant="secondary">{hint}</Text>
          </View>
        </View>
        <Section>
          <Card className="gap-4">
            <ScanButton onScanned={hubId => form.setFieldValue('hubId', formatHubId(hubId))} />
            <form.Field name="hubId">
              {field => <FormTextField field={field} {...getInputProps('hubId')} label={t('hubId')} placeholder="XXXX-XXXX-XXXX" autoCapitalize="characters" autoComplete="off" autoCorrect={false} />}
            </form.Field>
            <form.Field name="name">
              {field => <FormTextField field={field} {...getInputProps('name')} label={t('name')} />}
            </form.Field>
          </Card>
          {!hasHome && <Button compact variant="plain" icon="email-open-outline" label={t('invitation')} onPress={() => navigation.navigate('Invitation')} />}
        </Section>
        <Section title={t('locationTitle')} footnote={t('locationHint')}>
          <form.Field name="timeZone">
            {field => (
              <>
                <RowGroup><TimeZoneRow value={field.state.value} onChange={field.handleChange} /></RowGroup>
                <FieldError field={field} />
              </>
            )}
          </form.Field>
          <Card className="gap-4">
            <LocateButton
              onFound={({ lat, lon }) => {
                form.setFieldValue('lat', lat);
                form.setFieldValue('lon', lon);
              }}
            />
            <View className="flex-row gap-3">
              <form.Field name="lat">{field => <DegreesField field={field} {...getInputProps('lat')} label={t('latitude')} />}</form.Field>
              <form.Field name="lon">{field => <DegreesField field={field} {...getInputProps('lon')} label={t('longitude')} />}</form.Field>
            </View>
          </Card>
        </Section>
      </ScreenBody>
      <ScreenFooter>
        <ErrorText message={formError} />
        <Button label={t('submit')} loading={saving} onPress={submit} />
      </ScreenFooter>
    </Screen>
  );
}
