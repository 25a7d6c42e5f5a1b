import { LIMITS } from '@porchlight/contract/limits';
import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GRID_GAP, Screen, ScreenBody, useColumns, useContentPadding } from '@/components/layout';
import { Button, EmptyState, IconButton, Notice } from '@/components/ui';
import { ConnectionBanner } from '@/features/home/components/connection-banner';
import { useIsOwner, useSnapshot } from '@/stores/home-store';
import { SceneCard } from './components/scene-card';

const MAX_COLUMNS = 4;
const CELL_PADDING = GRID_GAP / 2;

function NoScenes({ onAdd }: { onAdd: () => void }) {
  const { t } = useTranslation('scenes');
  const isOwner = useIsOwner();
  return (
    <ScreenBody width="wide">
      <ConnectionBanner />
      <EmptyState icon="palette-outline" title={t(isOwner ? 'empty.title' : 'empty.memberTitle')} hint={t(isOwner ? 'empty.hint' : 'empty.memberHint')}>
        {isOwner && <Button icon="plus" label={t('editor.newTitle')} onPress={onAdd} />}
      </EmptyState>
    </ScreenBody>
  );
}

export function ScenesScreen() {
  const { t } = useTranslation('scenes');
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  const scenes = useSnapshot(snapshot => snapshot.scenes);
  const columnCount = Math.min(useColumns(), MAX_COLUMNS);
  const padding = useContentPadding('wide');
  const isAtLimit = scenes.length >= LIMITS.scenesPerHome;
  const openEditor = (sceneId?: string) => navigation.navigate('SceneEditor', { sceneId });

  const notices = (
    <>
      <ConnectionBanner className="m-1.5" />
      {isOwner && isAtLimit && <Notice tone="info" icon="information-outline" title={t('full.title', { limit: LIMITS.scenesPerHome })} detail={t('full.hint')} className="m-1.5" />}
    </>
  );
  return (
    <Screen title={t('title')} right={isOwner && <IconButton icon="plus" label={t('add')} disabled={isAtLimit} onPress={openEditor} />}>
      {scenes.length === 0 && <NoScenes onAdd={openEditor} />}
      {scenes.length > 0 && (
        <FlashList
          data={scenes}
          numColumns={columnCount}
          keyExtractor={scene => scene.id}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingHorizontal: padding.paddingHorizontal - CELL_PADDING, paddingBottom: padding.paddingBottom }}
          ListHeaderComponent={notices}
          renderItem={({ item: scene }) => (
            <View className="grow" style={{ padding: CELL_PADDING }}>
              <SceneCard
                scene={scene}
                onEdit={isOwner
                  ? () => openEditor(scene.id)
                  : undefined}
              />
            </View>
          )}
        />
      )}
    </Screen>
  );
}
