import type { AlertOptions } from '@porchlight/contract/alerts';
import { alertRoutes } from '@porchlight/contract/alerts';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Notice, Row, RowGroup } from '@/components/ui';
import { useWrite } from '@/lib/api/hooks';
import { getServices } from '@/lib/services';
import { useCanSave } from '@/stores/connection-store';
import { useIsOwner } from '@/stores/home-store';
import { useUser } from '@/stores/session-store';
import { OptionSwitch } from './option-switch';

/** The result is shown inline, because a toast would replace the alert's own. */
function TestAlert({ address }: { address: string }) {
  const { t } = useTranslation('notifications');
  const canSave = useCanSave();
  const { data: result, isPending, mutate } = useWrite(alertRoutes.sendTest);
  return (
    <>
      <Button variant="secondary" icon="bell-ring-outline" label={t('test.send')} loading={isPending} disabled={!canSave} onPress={() => mutate()} />
      {result?.emailed === true && <Notice tone="success" icon="check" title={t('test.emailed')} detail={t('test.emailedHint', { address })} />}
      {result?.emailed === false && <Notice title={t('test.notEmailed')} detail={t('test.notEmailedHint')} />}
    </>
  );
}

export function DeliveryOptions({ settings }: { settings: AlertOptions }) {
  const { t } = useTranslation('notifications');
  const navigation = useNavigation();
  const user = useUser();
  const isOwner = useIsOwner();
  const hasPushService = getServices().push !== undefined;
  return user && (
    <View className="gap-4">
      {settings.email && !user.emailConfirmed && (
        <Notice
          icon="email-alert-outline"
          title={t('delivery.unconfirmed')}
          detail={t('delivery.unconfirmedHint')}
          action={<Button compact label={t('delivery.confirm')} onPress={() => navigation.navigate('ConfirmEmail')} />}
        />
      )}
      <RowGroup title={t('delivery.title')} footnote={t(hasPushService ? 'delivery.footnote' : 'delivery.footnoteWithoutPush')}>
        <OptionSwitch settings={settings} option="email" icon="email-outline" tone="info" label={t('delivery.email')} detail={user.email} />
        {hasPushService && <Row icon="bell-outline" tone="accent" label={t('delivery.inApp')} detail={t('delivery.inAppHint')} />}
        {isOwner && <Row icon="link-variant" tone="voice" label={t('delivery.ifttt')} detail={t('delivery.iftttHint')} onPress={() => navigation.navigate('LinkedServices')} />}
      </RowGroup>
      {/* The key discards the last result when its cause changes. */}
      <TestAlert key={String(settings.email && user.emailConfirmed)} address={user.email} />
    </View>
  );
}
