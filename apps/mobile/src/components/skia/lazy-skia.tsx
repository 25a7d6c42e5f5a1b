import type { ComponentType } from 'react';
import { lazy, Suspense } from 'react';

/** Loads a Skia drawing when it is first shown, which keeps Skia out of the app's start. */
export function lazySkia<Props extends object>(load: () => Promise<{ default: ComponentType<Props> }>): ComponentType<Props> {
  const Drawing = lazy(load);
  return function LazySkia(props) {
    return <Suspense><Drawing {...props} /></Suspense>;
  };
}
