import { NIGHT_COUNT } from '../../constants/limits';
import { NightScreen } from '../../screens/NightScreen';
import { PreparationScreen } from '../../screens/PreparationScreen';
import { ReleaseScreen } from '../../screens/ReleaseScreen';
import { ThirteenthWishScreen } from '../../screens/ThirteenthWishScreen';
import { WishesScreen } from '../../screens/WishesScreen';
import { createNumberParser, type StackRoute } from '../route';

export type SeasonParams = {
  Preparation: undefined;
  Wishes: undefined;
  Night: { night: number; year?: number };
  Release: { night: number };
  ThirteenthWish: { year?: number } | undefined;
};

const parse = { night: createNumberParser(NIGHT_COUNT), year: Number };

export const SEASON_ROUTES: readonly StackRoute[] = [
  { name: 'Preparation', component: PreparationScreen, path: 'preparation' },
  { name: 'Wishes', component: WishesScreen, path: 'wishes' },
  { name: 'ThirteenthWish', component: ThirteenthWishScreen, path: 'wishes/thirteenth', parse },
  {
    name: 'Night',
    component: NightScreen,
    path: 'nights/:night',
    parse,
    // From iOS 26, swiping back works anywhere on the screen, which would compete with the pager.
    options: { fullScreenGestureEnabled: false },
  },
  {
    name: 'Release',
    component: ReleaseScreen,
    path: 'nights/:night/release',
    parse,
    options: { animation: 'fade', gestureEnabled: false },
  },
];
