export { FormFooter } from './form-footer';
export { Grid, TwoPane } from './grid';
export { Screen, ScreenBody, ScreenFooter } from './screen';
export { ScreenIntro } from './screen-intro';
export { GRID_GAP, useColumns, useContentPadding, useIsTwoPane } from './use-content-frame';
