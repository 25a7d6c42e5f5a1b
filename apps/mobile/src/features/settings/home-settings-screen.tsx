import { homeRoutes } from '@porchlight/contract/homes';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Screen, ScreenBody, ScreenFooter } from '@/components/layout';
import { Button, Card, ErrorText, FieldError, FormTextField, RowGroup, Section, toast } from '@/components/ui';
import { DegreesField, LocateButton } from '@/features/hub-setup/components/location-fields';
import { TimeZoneRow } from '@/features/hub-setup/components/time-zone-row';
import { useWrite } from '@/lib/api/hooks';
import { useScreenForm } from '@/lib/use-screen-form';
import { useHome } from '@/stores/home-store';

const schema = homeRoutes.change.body.pick({
  name: true,
  timeZone: true,
  lat: true,
  lon: true,
});

export function HomeSettingsScreen() {
  const { t } = useTranslation(['settings', 'hubSetup', 'common']);
  const home = useHome();
  const changeHome = useWrite(homeRoutes.change, {
    inlineError: true,
    refreshesHome: true,
    onSuccess: () => toast.success(t('home.done')),
  });
  const { form, saving, submit, formError, getInputProps } = useScreenForm({
    defaultValues: {
      name: home.name,
      timeZone: home.timeZone,
      lat: String(home.lat),
      lon: String(home.lon),
    },
    schema,
    save: body => changeHome.mutateAsync({ body }),
  });
  return (
    <Screen title={t('home.title')}>
      <ScreenBody>
        <Card>
          <form.Field name="name">{field => <FormTextField field={field} {...getInputProps('name')} label={t('hubSetup:name')} enterKeyHint="done" />}</form.Field>
        </Card>
        <Section title={t('hubSetup:locationTitle')} footnote={t('hubSetup:locationHint')}>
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
              <form.Field name="lat">{field => <DegreesField field={field} {...getInputProps('lat')} label={t('hubSetup:latitude')} />}</form.Field>
              <form.Field name="lon">{field => <DegreesField field={field} {...getInputProps('lon')} label={t('hubSetup:longitude')} />}</form.Field>
            </View>
          </Card>
        </Section>
      </ScreenBody>
      <ScreenFooter>
        <ErrorText message={formError} />
        <Button label={t('common:save')} loading={saving} onPress={submit} />
      </ScreenFooter>
    </Screen>
  );
}
