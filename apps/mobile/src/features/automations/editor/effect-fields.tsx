import type { ReactNode } from 'react';
import type { Effect } from '../automation-types';
import { actionSchema } from '@porchlight/contract/automations';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DEVICE_ICONS } from '@/components/art/device-icons';
import { ErrorText, Notice, Row, RowGroup, Section, SegmentedControl } from '@/components/ui';
import { DevicePickerSheet } from '@/features/devices/components/device-picker-sheet';
import { ScenePickerSheet } from '@/features/scenes/components/scene-picker-sheet';
import { useSnapshot } from '@/stores/home-store';
import { describeTargets } from '../descriptions';

const TARGET_TYPES = ['light', 'outlet'] as const;

function TargetsRow({ targets, onChange }: { targets: string[]; onChange: (targets: string[]) => void }) {
  const { t } = useTranslation('automations');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const targetNames = useSnapshot(({ devices }) => describeTargets(targets, devices));
  return (
    <>
      <Row {...DEVICE_ICONS.light} label={t('effect.targets')} detail={targetNames || t('editor.notChosen')} onPress={() => setIsPickerOpen(true)} />
      <DevicePickerSheet open={isPickerOpen} title={t('effect.targets')} types={TARGET_TYPES} values={targets} onDone={onChange} onClose={() => setIsPickerOpen(false)} />
    </>
  );
}

function SceneRow({ sceneId, onChange }: { sceneId: string | null; onChange: (sceneId: string) => void }) {
  const { t } = useTranslation('automations');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const sceneName = useSnapshot(({ scenes }) => scenes.find(scene => scene.id === sceneId)?.name);
  return (
    <>
      <Row icon="palette-outline" tone="success" label={t('effect.scene')} detail={sceneName ?? t('editor.notChosen')} onPress={() => setIsPickerOpen(true)} />
      <ScenePickerSheet open={isPickerOpen} value={sceneId} onPick={onChange} onClose={() => setIsPickerOpen(false)} />
    </>
  );
}

function ProtectedOutletNotice({ targets }: { targets: string[] }) {
  const { t } = useTranslation('automations');
  const devices = useSnapshot(snapshot => snapshot.devices);
  const protectedIds = devices.filter(device => device.protected && targets.includes(device.id)).map(device => device.id);
  const count = protectedIds.length;
  return count > 0 && (
    <Notice
      icon="shield-alert-outline"
      title={t('effect.protected', {
        count,
        names: describeTargets(protectedIds, devices),
      })}
      detail={t('effect.protectedHint', { count })}
    />
  );
}

type EffectFieldsProps = {
  effect: Effect;
  /** True for a rule that switches its targets off again after a delay. */
  hasThenOff?: boolean;
  error?: string;
  onChange: (changes: Partial<Effect>) => void;
  /** Additional fields, shown under the targets or the scene. */
  children?: ReactNode;
};

export function EffectFields({ effect: { action, targets, sceneId }, hasThenOff, error, onChange, children }: EffectFieldsProps) {
  const { t } = useTranslation('automations');
  const actionOptions = actionSchema.options.map(value => ({
    value,
    label: t(`action.${value}`),
  }));
  const switchesTargetsOff = action === 'off' || (action === 'on' && hasThenOff);
  return (
    <Section title={t('effect.title')}>
      <SegmentedControl label={t('effect.title')} options={actionOptions} value={action} onChange={newAction => onChange({ action: newAction })} />
      <RowGroup>
        {action === 'scene'
          ? <SceneRow sceneId={sceneId} onChange={newSceneId => onChange({ sceneId: newSceneId })} />
          : <TargetsRow targets={targets} onChange={newTargets => onChange({ targets: newTargets })} />}
      </RowGroup>
      <ErrorText message={error} />
      {children}
      {switchesTargetsOff && <ProtectedOutletNotice targets={targets} />}
    </Section>
  );
}
