import type { ComponentType } from 'react';
import { WithSkiaWeb } from '@shopify/react-native-skia/lib/module/web';

const CANVASKIT = {
  locateFile: (file: string) => `/${file}`,
};

/** In a browser, Skia can be imported only once CanvasKit has loaded from the app's own origin. */
export function lazySkia(load: () => Promise<{ default: ComponentType<object> }>): ComponentType<object> {
  return function LazySkia(props) {
    return <WithSkiaWeb opts={CANVASKIT} getComponent={load} componentProps={props} />;
  };
}
