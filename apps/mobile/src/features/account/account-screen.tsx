import type { ScreenProps } from '@/navigation/feature';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, ScreenBody } from '@/components/layout';
import { Badge, Row, RowGroup } from '@/components/ui';
import { useUser } from '@/stores/session-store';
import { NameSheet } from './components/name-sheet';
import { ProfileSummary } from './components/profile-summary';

export function AccountScreen({ navigation }: ScreenProps<'Account'>) {
  const { t } = useTranslation('account');
  const user = useUser();
  const [isEditingName, setIsEditingName] = useState(false);
  return (
    <Screen title={t('title')}>
      <ScreenBody>
        <ProfileSummary />
        <RowGroup>
          {user && (
            <>
              <Row icon="pencil-outline" label={t('name.label')} value={user.displayName} onPress={() => setIsEditingName(true)} />
              {user.emailConfirmed
                ? <Row icon="email-check-outline" tone="info" label={t('email.label')} trailing={<Badge className="self-center" tone="success" label={t('email.confirmed')} />} />
                : <Row icon="email-alert-outline" tone="warning" label={t('email.label')} value={t('email.unconfirmed')} onPress={() => navigation.navigate('ConfirmEmail')} />}
            </>
          )}
          <Row icon="email-edit-outline" tone="info" label={t('changeEmail.title')} onPress={() => navigation.navigate('ChangeEmail')} />
          <Row icon="lock-outline" tone="voice" label={t('change.title')} onPress={() => navigation.navigate('ChangePassword')} />
        </RowGroup>
        <RowGroup>
          <Row destructive icon="trash-can-outline" label={t('delete.title')} onPress={() => navigation.navigate('DeleteAccount')} />
        </RowGroup>
      </ScreenBody>
      {isEditingName && user && <NameSheet displayName={user.displayName} onClose={() => setIsEditingName(false)} />}
    </Screen>
  );
}
