import type { Feature } from '@/navigation/feature';
import { SceneEditorScreen } from './scene-editor-screen';
import { ScenesScreen } from './scenes-screen';

export type ScenesParams = {
  SceneEditor: { sceneId?: string } | undefined;
};

export const scenesFeature: Feature<ScenesParams> = {
  tab: ScenesScreen,
  screens: {
    SceneEditor: { component: SceneEditorScreen, access: 'owner', path: 'scene/:sceneId?' },
  },
};
