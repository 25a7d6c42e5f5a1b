import { homeRoutes } from '@porchlight/contract/homes';
import { useTranslation } from 'react-i18next';
import { FormFooter, Screen, ScreenBody } from '@/components/layout';
import { Card, FormTextField } from '@/components/ui';
import { LocationSection } from '@/features/hub-setup/components/location-section';
import { useHome } from '@/stores/home-store';
import { useHomeForm } from './use-home-form';

const schema = homeRoutes.change.body.pick({
  name: true,
  timeZone: true,
  lat: true,
  lon: true,
});

export function HomeSettingsScreen() {
  const { t } = useTranslation(['settings', 'hubSetup', 'common']);
  const home = useHome();
  const { form, saving, submit, formError, getInputProps } = useHomeForm({
    defaultValues: {
      name: home.name,
      timeZone: home.timeZone,
      lat: String(home.lat),
      lon: String(home.lon),
    },
    schema,
    successMessage: t('home.done'),
  });
  return (
    <Screen title={t('home.title')}>
      <ScreenBody>
        <Card>
          <form.Field name="name">{field => <FormTextField field={field} {...getInputProps('name')} label={t('hubSetup:name')} enterKeyHint="done" />}</form.Field>
        </Card>
        <LocationSection form={form} getInputProps={getInputProps} />
      </ScreenBody>
      <FormFooter error={formError} label={t('common:save')} loading={saving} onPress={submit} />
    </Screen>
  );
}
