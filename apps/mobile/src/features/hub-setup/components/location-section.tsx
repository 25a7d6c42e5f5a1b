import type { AnyFormApi } from '@tanstack/react-form';
import type { ComponentProps } from 'react';
import type { Coordinates } from '../get-coordinates';
import { Field } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';
import { Card, FieldError, RowGroup, Section } from '@/components/ui';
import { DegreesField, DegreesFieldPair, LocateButton } from './location-fields';
import { TimeZoneRow } from './time-zone-row';

type LocationSectionProps = {
  /** A form with the string fields `lat`, `lon` and `timeZone`. */
  form: AnyFormApi;
  getInputProps: (name: keyof Coordinates) => Pick<ComponentProps<typeof DegreesField>, 'ref' | 'error'>;
};

export function LocationSection({ form, getInputProps }: LocationSectionProps) {
  const { t } = useTranslation('hubSetup');

  function setCoordinates({ lat, lon }: Coordinates) {
    form.setFieldValue('lat', lat);
    form.setFieldValue('lon', lon);
  }

  return (
    <Section title={t('locationTitle')} footnote={t('locationHint')}>
      <Card className="gap-4">
        <LocateButton onFound={setCoordinates} />
        <DegreesFieldPair>
          <Field form={form} name="lat">{field => <DegreesField field={field} {...getInputProps('lat')} label={t('latitude')} />}</Field>
          <Field form={form} name="lon">{field => <DegreesField field={field} {...getInputProps('lon')} label={t('longitude')} />}</Field>
        </DegreesFieldPair>
      </Card>
      <Field form={form} name="timeZone">
        {field => (
          <>
            <RowGroup><TimeZoneRow value={field.state.value} onChange={field.handleChange} /></RowGroup>
            <FieldError field={field} />
          </>
        )}
      </Field>
    </Section>
  );
}
