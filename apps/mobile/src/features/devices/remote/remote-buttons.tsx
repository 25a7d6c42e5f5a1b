import type { Button } from '@porchlight/contract/devices';
import type { DetailProps } from '../detail-props';
import { LIMITS } from '@porchlight/contract/limits';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, RowGroup } from '@/components/ui';
import { useCanControl, useCanSave } from '@/stores/connection-store';
import { useIsOwner, useSnapshot } from '@/stores/home-store';
import { ACTION_ICONS } from './action-icons';
import { ButtonSheet } from './button-sheet';
import { pressName } from './press-name';

export function RemoteButtons({ device }: Pick<DetailProps, 'device'>) {
  const { t } = useTranslation('devices');
  const isOwner = useIsOwner();
  const canSave = useCanSave();
  // A remote that counts as offline is only asleep, and the press wakes it.
  const canListen = useCanControl();
  const scenes = useSnapshot(snapshot => snapshot.scenes);
  const [editing, setEditing] = useState<{ button?: Button } | null>(null);
  const full = device.buttons.length >= LIMITS.buttonsPerRemote;

  function describe({ action, sceneId }: Button): string {
    if (action !== 'scene')
      return t(`remote.actions.${action}`);
    const scene = scenes.find(({ id }) => id === sceneId);
    return scene
      ? t('remote.activates', { name: scene.name })
      : t('remote.sceneGone');
  }

  if (!isOwner && device.buttons.length === 0)
    return null;
  return (
    <RowGroup
      title={t('remote.buttons')}
      footnote={full
        ? t('remote.full', { limit: LIMITS.buttonsPerRemote })
        : undefined}
    >
      {device.buttons.map(button => (
        <Row
          key={button.press}
          icon={ACTION_ICONS[button.action]}
          tone="voice"
          label={pressName(button.press)}
          detail={describe(button)}
          disabled={!canSave}
          onPress={isOwner
            ? () => setEditing({ button })
            : undefined}
        />
      ))}
      {isOwner && <Row icon="plus" label={t('remote.setUp')} detail={t('remote.setUpHint')} disabled={!canListen || full} onPress={() => setEditing({})} />}
      {editing && <ButtonSheet remote={device} button={editing.button} onClose={() => setEditing(null)} />}
    </RowGroup>
  );
}
