import type { Device, Button as RemoteButton } from '@porchlight/contract/devices';
import { buttonSchema } from '@porchlight/contract/devices';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Button, Chip, ChoiceRow, EmptyState, ErrorText, RowGroup, Sheet, Text, useThemeColour } from '@/components/ui';
import { ScenePickerSheet } from '@/features/scenes/components/scene-picker-sheet';
import { useSnapshot } from '@/stores/home-store';
import { useDeviceChange } from '../use-device-change';
import { ACTION_ICONS } from './action-icons';
import { pressName } from './press-name';
import { usePresses } from './use-presses';

type Job = Omit<RemoteButton, 'press'>;

function Listening() {
  const { t } = useTranslation('devices');
  const colour = useThemeColour('voice');
  return (
    <EmptyState icon="gesture-tap-button" tone="voice" title={t('remote.listening')} hint={t('remote.listeningHint')}>
      <ActivityIndicator aria-hidden color={colour} />
    </EmptyState>
  );
}

function JobChoice({ job, hasTargets, onChange }: { job?: Job; hasTargets: boolean; onChange: (job: Job) => void }) {
  const { t } = useTranslation('devices');
  const [pickingScene, setPickingScene] = useState(false);
  const scene = useSnapshot(snapshot => snapshot.scenes.find(({ id }) => id === job?.sceneId));
  return (
    <RowGroup footnote={hasTargets
      ? undefined
      : t('remote.needsTargets')}
    >
      {buttonSchema.shape.action.options.map(action => (
        <ChoiceRow
          key={action}
          icon={ACTION_ICONS[action]}
          tone="voice"
          label={t(`remote.actions.${action}`)}
          detail={action === 'scene'
            ? scene?.name
            : undefined}
          selected={job?.action === action}
          onPress={() => (action === 'scene'
            ? setPickingScene(true)
            : onChange({ action, sceneId: null }))}
        />
      ))}
      <ScenePickerSheet open={pickingScene} value={job?.sceneId} onPick={sceneId => onChange({ action: 'scene', sceneId })} onClose={() => setPickingScene(false)} />
    </RowGroup>
  );
}

type ButtonSheetProps = { remote: Device; button?: RemoteButton; onClose: () => void };

/** Changes `button`. Without one, it listens for the button that is to be set up. */
export function ButtonSheet({ remote, button, onClose }: ButtonSheetProps) {
  const { t } = useTranslation(['devices', 'common']);
  const heard = usePresses(remote.id);
  const [chosenPress, setChosenPress] = useState(button?.press);
  const [job, setJob] = useState<Job | undefined>(button);
  const { save, pending, error } = useDeviceChange(remote, { onSuccess: onClose, inlineError: true });
  const press = chosenPress ?? heard[0];
  const others = remote.buttons.filter(other => other.press !== press);

  const footer = press !== undefined && (
    <>
      <ErrorText message={error} />
      <Button
        label={t('common:save')}
        disabled={!job}
        loading={Boolean(pending)}
        onPress={() => job && save({
          buttons: [
            ...others,
            { ...job, press },
          ],
        })}
      />
      {button && <Button variant="danger" label={t('remote.reset')} disabled={Boolean(pending)} onPress={() => save({ buttons: others })} />}
    </>
  );
  return (
    <Sheet
      title={button
        ? pressName(button.press)
        : t('remote.setUp')}
      footer={footer}
      onClose={onClose}
    >
      {press === undefined && <Listening />}
      {!button && press !== undefined && (
        <View aria-live="polite">
          <Text variant="secondary" className="px-1">{t('remote.heard')}</Text>
          <View className="flex-row flex-wrap gap-x-2">
            {heard.map(name => <Chip key={name} label={pressName(name)} selected={name === press} onPress={() => setChosenPress(name)} />)}
          </View>
        </View>
      )}
      {press !== undefined && <JobChoice job={job} hasTargets={remote.targets.length > 0} onChange={setJob} />}
    </Sheet>
  );
}
