import { homeRoutes } from '@porchlight/contract/homes';
import { currencyInput, tariffInput } from '@porchlight/contract/typed-input';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { Screen, ScreenBody, ScreenFooter, ScreenIntro } from '@/components/layout';
import { Button, Card, ErrorText, FormTextField, toast } from '@/components/ui';
import { useWrite } from '@/lib/api/hooks';
import { useScreenForm } from '@/lib/use-screen-form';
import { useHome } from '@/stores/home-store';

const schema = z.object({
  // A blank price clears the tariff.
  tariffPerKwh: z.preprocess((text: string) => text.trim() || null, tariffInput.nullable()),
  currency: currencyInput,
});

export function TariffScreen() {
  const { t } = useTranslation(['settings', 'common']);
  const home = useHome();
  const changeHome = useWrite(homeRoutes.change, {
    inlineError: true,
    refreshesHome: true,
    onSuccess: () => toast.success(t('tariff.done')),
  });
  const { form, saving, submit, formError, getInputProps } = useScreenForm({
    defaultValues: {
      tariffPerKwh: String(home.tariffPerKwh ?? ''),
      currency: home.currency,
    },
    schema,
    save: body => changeHome.mutateAsync({ body }),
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
      <ScreenFooter>
        <ErrorText message={formError} />
        <Button label={t('common:save')} loading={saving} onPress={submit} />
      </ScreenFooter>
    </Screen>
  );
}
