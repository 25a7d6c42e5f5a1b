import { currencyInput, tariffInput } from '@porchlight/contract/typed-input';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { FormFooter, Screen, ScreenBody, ScreenIntro } from '@/components/layout';
import { Card, FormTextField } from '@/components/ui';
import { useHome } from '@/stores/home-store';
import { useHomeForm } from './use-home-form';

const schema = z.object({
  // A blank price clears the tariff.
  tariffPerKwh: z.preprocess((text: string) => text.trim() || null, tariffInput.nullable()),
  currency: currencyInput,
});

export function TariffScreen() {
  const { t } = useTranslation(['settings', 'common']);
  const home = useHome();
  const { form, saving, submit, formError, getInputProps } = useHomeForm({
    defaultValues: {
      tariffPerKwh: String(home.tariffPerKwh ?? ''),
      currency: home.currency,
    },
    schema,
    successMessage: t('tariff.done'),
  });
  return (
    <Screen title={t('tariff.title')}>
      <ScreenBody>
        <ScreenIntro icon="wallet-outline" tone="warning" title={t('tariff.headline')} hint={t('tariff.hint')} />
        <Card className="gap-4">
          <form.Field name="tariffPerKwh">
            {field => <FormTextField field={field} {...getInputProps('tariffPerKwh')} label={t('tariff.price')} hint={t('tariff.priceHint')} inputMode="decimal" />}
          </form.Field>
          <form.Field name="currency">
            {field => <FormTextField field={field} {...getInputProps('currency')} label={t('tariff.currency')} hint={t('tariff.currencyHint')} autoCapitalize="characters" autoComplete="off" autoCorrect={false} enterKeyHint="done" onSubmitEditing={submit} />}
          </form.Field>
        </Card>
      </ScreenBody>
      <FormFooter error={formError} label={t('common:save')} loading={saving} onPress={submit} />
    </Screen>
  );
}
