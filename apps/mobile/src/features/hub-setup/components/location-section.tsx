import type { Coordinates } from '../get-coordinates';
import type { ClaimForm } from '../use-claim-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, FieldError, RowGroup, Section } from '@/components/ui';
import { DegreesField, LocateButton } from './location-fields';
import { TimeZoneRow } from './time-zone-row';

export function LocationSection({ form, getInputProps }: Pick<ClaimForm, 'form' | 'getInputProps'>) {
  const { t } = useTranslation('hubSetup');

  function setCoordinates({ lat, lon }: Coordinates) {
    form.setFieldValue('lat', lat);
    form.setFieldValue('lon', lon);
  }

  return (
    <Section title={t('locationTitle')} footnote={t('locationHint')}>
      <Card className="gap-4">
        <LocateButton onFound={setCoordinates} />
        <View className="flex-row gap-3">
          <form.Field name="lat">{field => <DegreesField field={field} {...getInputProps('lat')} label={t('latitude')} />}</form.Field>
          <form.Field name="lon">{field => <DegreesField field={field} {...getInputProps('lon')} label={t('longitude')} />}</form.Field>
        </View>
      </Card>
      <form.Field name="timeZone">
        {field => (
          <>
            <RowGroup><TimeZoneRow value={field.state.value} onChange={field.handleChange} /></RowGroup>
            <FieldError field={field} />
          </>
        )}
      </form.Field>
    </Section>
  );
}
