import type { ScreenTable } from '../data/navigation';
import { accountScreens } from '../features/account/screens';
import { artworkScreens } from '../features/artwork/screens';
import { builderScreens } from '../features/builder/screens';
import { cartScreens } from '../features/cart/screens';
import { catalogScreens } from '../features/catalog/screens';
import { editorScreens } from '../features/editor/screens';
import { homeScreens } from '../features/home/screens';
import { notificationScreens } from '../features/notifications/screens';
import { orderScreens } from '../features/orders/screens';
import { pairingScreens } from '../features/pairing/screens';
import { paymentScreens } from '../features/payment/screens';
import { quickOrderScreens } from '../features/quick-order/screens';
import { sheetScreens } from '../features/sheet/screens';
import { signInScreens } from '../features/sign-in/screens';
import { vipScreens } from '../features/vip/screens';

export const screens: ScreenTable = {
  ...accountScreens,
  ...artworkScreens,
  ...builderScreens,
  ...cartScreens,
  ...catalogScreens,
  ...editorScreens,
  ...homeScreens,
  ...notificationScreens,
  ...orderScreens,
  ...pairingScreens,
  ...paymentScreens,
  ...quickOrderScreens,
  ...sheetScreens,
  ...signInScreens,
  ...vipScreens,
};
