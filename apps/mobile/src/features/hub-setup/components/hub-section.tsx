import type { ClaimForm } from '../use-claim-form';
import { formatHubId } from '@porchlight/contract/typed-input';
import { useTranslation } from 'react-i18next';
import { Card, FormTextField, Section } from '@/components/ui';
import { ScanButton } from './scan-button';

export function HubSection({ form, getInputProps }: Pick<ClaimForm, 'form' | 'getInputProps'>) {
  const { t } = useTranslation('hubSetup');
  return (
    <Section title={t('hubTitle')}>
      <Card className="gap-4">
        <ScanButton onScanned={hubId => form.setFieldValue('hubId', formatHubId(hubId))} />
        <form.Field name="hubId">
          {field => <FormTextField field={field} {...getInputProps('hubId')} label={t('hubId')} placeholder="XXXX-XXXX-XXXX" autoCapitalize="characters" autoComplete="off" autoCorrect={false} />}
        </form.Field>
        <form.Field name="name">
          {field => <FormTextField field={field} {...getInputProps('name')} label={t('name')} />}
        </form.Field>
      </Card>
    </Section>
  );
}
