import type { DetailProps } from '../detail-props';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TwoPane, useIsTwoPane } from '@/components/layout';
import { Card, RowGroup } from '@/components/ui';
import { sendSetting } from '@/lib/commands/send';
import { DeviceSettings } from '../components/device-settings';
import { OffAfterRow } from '../components/off-after-row';
import { PowerCutRow } from '../components/power-cut-row';
import { isAdjustable } from './is-adjustable';
import { LightStage } from './light-stage';
import { LookControls } from './look-controls';
import { NaturalLightCard } from './natural-light-card';

export function LightDetail(props: DetailProps) {
  const { device, blocked } = props;
  const { t } = useTranslation('devices');
  const isTwoPane = useIsTwoPane();
  const controls = isAdjustable(device) && (
    <Card className="rounded-3xl">
      <LookControls traits={device} look={device.state} disabled={blocked} onSet={setting => sendSetting(device, setting)} />
    </Card>
  );
  const firstPane = (
    <View className="gap-3">
      <LightStage {...props} />
      {!isTwoPane && controls}
      {device.capabilities.includes('ct') && <NaturalLightCard {...props} />}
    </View>
  );
  return (
    <TwoPane first={firstPane}>
      {isTwoPane && controls}
      <RowGroup title={t('options')}>
        <OffAfterRow {...props} />
        <PowerCutRow {...props} />
      </RowGroup>
      <DeviceSettings {...props} />
    </TwoPane>
  );
}
