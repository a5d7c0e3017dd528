import type { ReactElement } from 'react';
import { ProductTiles } from '../../widgets/ProductTiles';
import { Screen } from '../../widgets/Screen';

export default function ShopScreen(): ReactElement {
  return (
    <Screen title="Shop">
      <ProductTiles />
    </Screen>
  );
}
