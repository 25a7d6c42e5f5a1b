import type { Feature } from '@/navigation/feature';

export type ScenesParams = {
  SceneEditor: { sceneId?: string } | undefined;
};

export const scenesFeature: Feature<ScenesParams> = {
  screens: {},
};
