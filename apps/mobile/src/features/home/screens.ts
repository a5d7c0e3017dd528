import type { ScreenTable } from '../../data/navigation';
import HomeScreen from './HomeScreen';

export const homeScreens: ScreenTable = {
  Home: { path: '', title: 'Order transfers', component: HomeScreen },
};
