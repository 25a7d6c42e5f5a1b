export { Grid, TwoPane } from './grid';
export { Screen, ScreenBody, ScreenFooter } from './screen';
export { ScreenIntro } from './screen-intro';
export { GRID_GAP, useColumns, useContentFrame, useContentPadding, useIsTwoPane } from './use-content-frame';
