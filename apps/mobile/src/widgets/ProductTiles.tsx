import type { CatalogProduct, TransferType } from '@printshop/contract';
import { formatCents } from '@printshop/core';
import type { ReactElement } from 'react';
import { useQuery } from '../data/api';
import { useNavigate } from '../data/navigation';
import { Box, Tap, Text, useIsWide } from '../ui';
import { type DrawingName, ShopDrawing } from './ShopDrawing';

interface TileProps {
  drawing: DrawingName;
  name: string;
  about: string;
  fromCents: number | undefined;
  isLarge?: boolean;
  onPress: () => void;
}

function Tile({ drawing, name, about, fromCents, isLarge, onPress }: TileProps): ReactElement {
  const isWide = useIsWide();
  const words = (
    <Box grow={isLarge} gap={4} pad={isLarge ? 16 : 12} justify="center">
      <Text variant={isLarge ? 'title' : 'heading'}>{name}</Text>
      <Text variant="caption" tone="secondary">
        {about}
      </Text>
      <Text variant="label" figures>
        {fromCents === undefined ? ' ' : `From ${formatCents(fromCents)}`}
      </Text>
    </Box>
  );
  return (
    <Tap
      card
      role="link"
      label={name}
      onPress={onPress}
      grow={!isLarge}
      row={isLarge}
      align="stretch"
      style={{ overflow: 'hidden' }}
    >
      {isLarge && words}
      <Box fill="well" align="center" justify="center" padY={12} padX={isLarge && isWide ? 48 : 8}>
        <ShopDrawing name={drawing} height={(isLarge ? 124 : 84) * (isWide ? 1.4 : 1)} />
      </Box>
      {!isLarge && words}
    </Tap>
  );
}

/** A large DTF tile over four smaller ones, each with its starting price. */
export function ProductTiles(): ReactElement {
  const navigation = useNavigate();
  const products = useQuery('listTransferProducts').data?.items ?? [];
  const transfer = (type: TransferType): Pick<TileProps, 'drawing' | 'fromCents' | 'onPress'> => ({
    drawing: type,
    fromCents: products
      .filter((product) => product.type === type)
      .map((product) => product.minChargeCents)
      .sort((a, b) => a - b)[0],
    onPress: () => navigation.navigate('Builder', { type }),
  });
  const blanks = useQuery('getCatalogSummary').data?.items ?? [];
  const fromCents = (kind: CatalogProduct['kind']): number | undefined =>
    blanks.find((summary) => summary.kind === kind)?.priceFromCents;
  const isWide = useIsWide();
  return (
    <Box gap={12}>
      <Tile
        isLarge
        name="DTF transfers"
        about="Full color on light and dark fabric, by size or by the sheet."
        {...transfer('dtf')}
      />
      <Box row={isWide} align="stretch" gap={12}>
        <Box row grow={isWide} align="stretch" gap={12}>
          <Tile name="UV-DTF" about="Peel and stick, no heat" {...transfer('uvdtf')} />
          <Tile name="Specialty" about="Foil, puff, glow, patches" {...transfer('specialty')} />
        </Box>
        <Box row grow={isWide} align="stretch" gap={12}>
          <Tile
            drawing="apparel"
            name="Apparel"
            about="Tees, fleece, caps"
            fromCents={fromCents('apparel')}
            onPress={() => navigation.navigate('Catalog', { department: 'apparel' })}
          />
          <Tile
            drawing="hardGoods"
            name="Hard Goods"
            about="Drinkware, awards, gifts"
            fromCents={fromCents('hardGood')}
            onPress={() => navigation.navigate('Catalog', { department: 'hard-goods' })}
          />
        </Box>
      </Box>
    </Box>
  );
}
