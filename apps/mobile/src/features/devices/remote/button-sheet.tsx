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

type Binding = Omit<RemoteButton, 'press'>;

function ListeningPrompt() {
  const { t } = useTranslation('devices');
  const spinnerColour = useThemeColour('voice');
  return (
    <EmptyState icon="gesture-tap-button" tone="voice" title={t('remote.listening')} hint={t('remote.listeningHint')}>
      <ActivityIndicator aria-hidden color={spinnerColour} />
    </EmptyState>
  );
}

function BindingPicker({ binding, hasTargets, onChange }: { binding?: Binding; hasTargets: boolean; onChange: (binding: Binding) => void }) {
  const { t } = useTranslation('devices');
  const [isScenePickerOpen, setIsScenePickerOpen] = useState(false);
  const scene = useSnapshot(snapshot => snapshot.scenes.find(({ id }) => id === binding?.sceneId));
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
          selected={binding?.action === action}
          onPress={() => (action === 'scene'
            ? setIsScenePickerOpen(true)
            : onChange({ action, sceneId: null }))}
        />
      ))}
      <ScenePickerSheet open={isScenePickerOpen} value={binding?.sceneId} onPick={sceneId => onChange({ action: 'scene', sceneId })} onClose={() => setIsScenePickerOpen(false)} />
    </RowGroup>
  );
}

type ButtonSheetProps = { remote: Device; button?: RemoteButton; onClose: () => void };

/** Edits `button`. If it is undefined, a `press` report from `remote` selects the button. */
export function ButtonSheet({ remote, button, onClose }: ButtonSheetProps) {
  const { t } = useTranslation(['devices', 'common']);
  const reportedPresses = usePresses(remote.id);
  const [selectedPress, setSelectedPress] = useState(button?.press);
  const [selectedBinding, setSelectedBinding] = useState<Binding>();
  const { save, pending, error } = useDeviceChange(remote, { onSuccess: onClose, inlineError: true });

  const press = selectedPress ?? reportedPresses[0];
  const binding = selectedBinding ?? remote.buttons.find(saved => saved.press === press);
  const otherButtons = remote.buttons.filter(saved => saved.press !== press);

  const footer = press !== undefined && (
    <>
      <ErrorText message={error} />
      <Button
        label={t('common:save')}
        disabled={!binding}
        loading={Boolean(pending)}
        onPress={() => binding && save({
          buttons: [
            ...otherButtons,
            { ...binding, press },
          ],
        })}
      />
      {button && <Button variant="danger" label={t('remote.reset')} disabled={Boolean(pending)} onPress={() => save({ buttons: otherButtons })} />}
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
      {press === undefined && <ListeningPrompt />}
      {!button && press !== undefined && (
        <View aria-live="polite">
          <Text variant="secondary" className="px-1">{t('remote.heard')}</Text>
          <View className="flex-row flex-wrap gap-x-2">
            {reportedPresses.map(name => <Chip key={name} label={pressName(name)} selected={name === press} onPress={() => setSelectedPress(name)} />)}
          </View>
        </View>
      )}
      {press !== undefined && <BindingPicker binding={binding} hasTargets={remote.targets.length > 0} onChange={setSelectedBinding} />}
    </Sheet>
  );
}
