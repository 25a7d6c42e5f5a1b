import { LIMITS } from '@porchlight/contract/limits';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Grid, Screen, ScreenBody } from '@/components/layout';
import { Button, EmptyState, IconButton, Notice } from '@/components/ui';
import { ConnectionBanner } from '@/features/home/components/connection-banner';
import { useIsOwner, useSnapshot } from '@/stores/home-store';
import { SceneCard } from './components/scene-card';

export function ScenesScreen() {
  const { t } = useTranslation('scenes');
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  const scenes = useSnapshot(snapshot => snapshot.scenes);
  const full = scenes.length >= LIMITS.scenesPerHome;
  const edit = (sceneId?: string) => navigation.navigate('SceneEditor', { sceneId });
  return (
    <Screen title={t('title')} right={isOwner && <IconButton icon="plus" label={t('add')} disabled={full} onPress={edit} />}>
      <ScreenBody width="wide" className="gap-4">
        <ConnectionBanner />
        {isOwner && full && <Notice tone="info" icon="information-outline" title={t('full.title', { limit: LIMITS.scenesPerHome })} detail={t('full.hint')} />}
        {scenes.length === 0 && (
          <EmptyState icon="palette-outline" title={t(isOwner ? 'empty.title' : 'empty.memberTitle')} hint={t(isOwner ? 'empty.hint' : 'empty.memberHint')}>
            {isOwner && <Button icon="plus" label={t('editor.newTitle')} onPress={edit} />}
          </EmptyState>
        )}
        <Grid
          items={scenes}
          maxColumns={4}
          renderItem={scene => (
            <SceneCard
              scene={scene}
              onEdit={isOwner
                ? () => edit(scene.id)
                : undefined}
            />
          )}
        />
      </ScreenBody>
    </Screen>
  );
}
