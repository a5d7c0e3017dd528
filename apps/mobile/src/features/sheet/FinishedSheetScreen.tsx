import { skipToken } from '@printshop/client';
import { type Artwork, type GangSize, MAX_QUANTITY } from '@printshop/contract';
import { type FinishedMatch, matchFinishedSheet } from '@printshop/core';
import FileUp from 'lucide-react-native/icons/file-up';
import Images from 'lucide-react-native/icons/images';
import { type ReactElement, useState } from 'react';
import { useQuery } from '../../data/api';
import { useNavigate, useParams } from '../../data/navigation';
import { useSheetOrdering } from '../../data/order-sheets';
import { SHEET_TYPES } from '../../data/sheet-jobs';
import { Backdrop, Box, Button, EmptyState, Notice, Picture, Segmented, Stepper, Text } from '../../ui';
import { ArtworkPicker } from '../../widgets/ArtworkPicker';
import { OrderBar } from '../../widgets/OrderBar';
import { Pending } from '../../widgets/Pending';
import { Screen } from '../../widgets/Screen';
import { UploadButton } from '../../widgets/UploadButton';
import { UploadProgress } from '../../widgets/UploadProgress';

const TITLE = 'Finished sheet';
const PREVIEW = { width: 280, height: 360 };

/** The file where it prints on its film, to scale. */
function FilmPreview({ artwork, match }: { artwork: Artwork; match: FinishedMatch<GangSize> }): ReactElement {
  const { size, position } = match;
  const film = match.sheet ?? size;
  const scale = Math.min(PREVIEW.width / film.widthIn, PREVIEW.height / film.heightIn);
  return (
    <Box fill="well" radius="card" pad={16} gap={8} align="center">
      <Backdrop
        border="inputBorder"
        style={{ width: film.widthIn * scale + 2, height: film.heightIn * scale + 2 }}
      >
        <Picture
          url={artwork.previewUrl}
          label={`${artwork.name} on the sheet`}
          style={{
            position: 'absolute',
            left: position.xIn * scale,
            width: size.widthIn * scale,
            height: size.heightIn * scale,
            transformOrigin: 'left top',
            transform: [{ rotate: `${position.rotationDeg}deg` }],
          }}
        />
      </Backdrop>
      <Text variant="caption" tone="secondary" numberOfLines={1}>
        {artwork.name} · {artwork.widthPx} × {artwork.heightPx} px
      </Text>
    </Box>
  );
}

export default function FinishedSheetScreen(): ReactElement {
  const navigation = useNavigate();
  const { type = 'dtf', artworkId, sheetId, lineId } = useParams('FinishedSheet') ?? {};
  const catalog = useQuery('listTransferProducts');
  const picture = useQuery('getArtwork', artworkId ? { id: artworkId } : skipToken);
  const line = useQuery('getCart').data?.lines.find(({ id }) => id === lineId);
  const ordering = useSheetOrdering();
  const [typedQuantity, setQuantity] = useState<number>();
  const [isPicking, setPicking] = useState(false);
  if (!catalog.data)
    return (
      <Screen title={TITLE} narrow>
        <Pending of={[catalog]} heights={[48, 320]} />
      </Screen>
    );

  const product = catalog.data.items.find((sold) => sold.type === type && sold.pricingMode === 'gangSheet');
  const artwork = picture.currentData;
  const match = artwork && product && matchFinishedSheet(artwork, product.gangSizes);
  const quantity = typedQuantity ?? line?.quantity ?? 1;
  function choose({ id }: Artwork): void {
    setPicking(false);
    navigation.setParams({ artworkId: id });
  }
  async function order(): Promise<void> {
    if (!artwork || !product || !match?.sheet) return;
    const placements = [{ artworkId: artwork.id, widthIn: match.size.widthIn, ...match.position }];
    const layout = { transferProductId: product.id, gangSize: match.sheet.label, placements };
    await ordering.order([{ ...layout, isFinished: true, replacesId: sheetId }], quantity, line?.id);
    navigation.popTo('Cart');
  }

  return (
    <Screen
      title={TITLE}
      narrow
      footer={
        match?.sheet && (
          <OrderBar
            totalCents={match.sheet.priceCents * quantity}
            detail={`${match.sheet.label} sheet`}
            label={line && 'Save changes'}
            disabled={quantity < 1}
            state={ordering}
            onOrder={order}
          />
        )
      }
    >
      <Segmented
        label="Transfer type"
        options={SHEET_TYPES}
        value={type}
        onChange={(chosen) => navigation.setParams({ type: chosen })}
      />
      {!product && <Notice tone="warning" message="The shop does not sell this transfer as sheets." />}
      {!artworkId && (
        <EmptyState icon={FileUp} message="Laid out a sheet yourself? Upload it, and it prints as it is." />
      )}
      {Boolean(artworkId) && !artwork && <Pending of={[picture]} heights={[320]} />}
      {artwork && match && (
        <Box gap={12}>
          <FilmPreview artwork={artwork} match={match} />
          <Notice
            tone={match.isExact ? 'success' : match.sheet ? 'warning' : 'error'}
            title={
              match.isExact
                ? `Matches ${match.sheet?.label}`
                : match.sheet
                  ? 'Not an exact sheet size'
                  : 'Too large for a sheet'
            }
            message={match.explanation}
          />
        </Box>
      )}
      <Box gap={8}>
        <Box row gap={8}>
          <UploadButton grow kind={match?.sheet ? 'secondary' : 'primary'} onUploaded={choose} />
          <Button grow label="Library" icon={Images} onPress={() => setPicking(true)} />
        </Box>
        <UploadProgress />
      </Box>
      {match?.sheet && (
        <Box row gap={12}>
          <Text variant="heading" grow>
            Sheets
          </Text>
          <Stepper label="Number of sheets" value={quantity} max={MAX_QUANTITY} onChange={setQuantity} />
        </Box>
      )}
      {isPicking && <ArtworkPicker onPick={choose} onClose={() => setPicking(false)} />}
    </Screen>
  );
}
