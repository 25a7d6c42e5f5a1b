import type { Feature } from '@/navigation/feature';
import { HomeScreen } from './home-screen';

export const homeFeature: Feature<object> = { tab: HomeScreen, screens: {} };
