import { accountRoutes } from '@porchlight/contract/accounts';
import { useTranslation } from 'react-i18next';
import { FormFooter, Screen, ScreenBody, ScreenIntro } from '@/components/layout';
import { Card, ErrorState, Row, RowGroup, Skeleton, toast } from '@/components/ui';
import { useRead, useWrite } from '@/lib/api/hooks';
import { endSession } from '@/lib/session';
import { useWriteForm } from '@/lib/use-write-form';
import { CurrentPasswordField } from './components/password-fields';

export function DeleteAccountScreen() {
  const { t } = useTranslation('account');
  // Not cached between visits: the user must not confirm against a stale list of homes.
  const preview = useRead(accountRoutes.previewDeletion, undefined, { gcTime: 0 });
  const homes = preview.data?.homes;
  const deleteAccount = useWrite(accountRoutes.remove, {
    inlineError: true,
    async onSuccess() {
      await endSession();
      toast.success(t('delete.done'));
    },
  });
  const { form, saving, submit, formError, getInputProps } = useWriteForm({
    defaultValues: { password: '' },
    schema: accountRoutes.remove.body,
    save: body => deleteAccount.mutateAsync({ body }),
  });

  if (!homes) {
    return (
      <Screen title={t('delete.title')}>
        <ScreenBody>
          {preview.isError
            ? <ErrorState message={preview.error.message} onRetry={preview.refetch} />
            : <Skeleton className="h-56" />}
        </ScreenBody>
      </Screen>
    );
  }

  const hasOtherMembers = homes.some(home => home.otherMemberCount > 0);
  return (
    <Screen title={t('delete.title')}>
      <ScreenBody>
        <ScreenIntro icon="account-remove-outline" tone="danger" title={t('delete.headline')} hint={t('delete.hint')} />
        {homes.length > 0 && (
          <RowGroup title={t('delete.homes', { count: homes.length })} footnote={t(hasOtherMembers ? 'delete.sharedHomesHint' : 'delete.homesHint')}>
            {homes.map(({ id, name, otherMemberCount }) => (
              <Row key={id} icon="home-remove-outline" tone="danger" label={name} detail={t('delete.otherMembers', { count: otherMemberCount })} />
            ))}
          </RowGroup>
        )}
        <Card>
          <form.Field name="password">{field => <CurrentPasswordField field={field} {...getInputProps('password')} enterKeyHint="done" />}</form.Field>
        </Card>
      </ScreenBody>
      <FormFooter error={formError} variant="danger" label={t('delete.submit')} loading={saving} onPress={submit} />
    </Screen>
  );
}
