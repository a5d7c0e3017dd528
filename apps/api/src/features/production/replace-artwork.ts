import type { HeldItem, ParsedInput } from '@printshop/contract';
import { formatSize, isSheetSized, type SizeIn, sizeAtWidth, toHundredths } from '@printshop/core';
import { and, eq, inArray, isNotNull } from 'drizzle-orm';
import { ApiError, found, invalidField } from '../../api-error';
import type { PlannedPiece, PrintPlan, SaleLine } from '../../db/sale';
import { artworks } from '../../db/schema/artwork';
import { orderItems, orders } from '../../db/schema/orders';
import { holds, printFiles } from '../../db/schema/production';
import type { Shop } from '../../shop';
import { type ArtworkRow, readArtworks } from '../artwork';
import { fileUrl } from '../files';
import { lockItems, replaceLine } from '../orders';
import { designsOf } from './print-plan';

export async function listHeldItems(
  { db, signer }: Shop,
  userId: string,
  orderId: string,
): Promise<HeldItem[]> {
  const [order] = await db
    .select({ id: orders.id })
    .from(orders)
    .where(and(eq(orders.id, orderId), eq(orders.userId, userId)));
  const rows = await db
    .select({ hold: holds, line: orderItems.line })
    .from(holds)
    .innerJoin(orderItems, eq(orderItems.id, holds.itemId))
    .where(
      and(
        eq(orderItems.orderId, found(order, 'order').id),
        eq(orderItems.state, 'held'),
        isNotNull(holds.message),
      ),
    );
  const pictures = await db
    .select()
    .from(artworks)
    .where(
      inArray(
        artworks.id,
        rows.flatMap(({ line }) => line.artworkIds),
      ),
    );
  return rows.map(({ hold, line }) => ({
    itemId: hold.itemId,
    message: hold.message ?? '',
    answeredAt: hold.answeredAt?.toISOString() ?? null,
    designs: pictures
      .filter(({ id }) => line.print && designsOf(line.print).some(({ artworkId }) => artworkId === id))
      .map(({ id, name, thumbKey }) => ({ artworkId: id, name, thumbUrl: fileUrl(signer, thumbKey) })),
  }));
}

/** The largest print of the picture inside the size that was paid for. Nothing is stretched. */
function fitInside(artwork: ArtworkRow, { widthIn, heightIn }: SizeIn): PlannedPiece {
  const artworkId = artwork.id;
  if (isSheetSized(artwork, { widthIn, heightIn })) return { artworkId, widthIn, heightIn };
  const atFullWidth = sizeAtWidth(artwork, widthIn);
  if (atFullWidth.heightIn <= heightIn) return { artworkId, ...atFullWidth };
  const narrowerIn = Math.floor((toHundredths(heightIn) * artwork.widthPx) / artwork.heightPx) / 100;
  if (narrowerIn === 0) throw invalidField('artworkId', 'That picture is too narrow for the ordered size.');
  return { artworkId, ...sizeAtWidth(artwork, narrowerIn) };
}

function withArtwork(line: SaleLine, ordered: PrintPlan, replaces: string, artwork: ArtworkRow): SaleLine {
  const plan = line.print as PrintPlan;
  const paidSizes = designsOf(ordered);
  const swap = <Piece extends PlannedPiece>(piece: Piece, index = 0): Piece =>
    piece.artworkId === replaces ? { ...piece, ...fitInside(artwork, paidSizes[index] ?? piece) } : piece;
  const artworkIds = [...new Set(line.artworkIds.map((id) => (id === replaces ? artwork.id : id)))];
  const acceptedWarnings = line.acceptedWarnings?.filter(({ artworkId }) => artworkId !== replaces);
  if (plan.layout === 'placed')
    return { ...line, artworkIds, acceptedWarnings, print: { ...plan, pieces: plan.pieces.map(swap) } };

  const old = plan.layout === 'whole' ? plan : plan.piece;
  const piece = swap(old);
  return {
    ...line,
    artworkIds,
    acceptedWarnings,
    print: plan.layout === 'whole' ? { ...plan, ...piece } : { ...plan, piece },
    thumb: artwork.thumbKey,
    shown: {
      ...line.shown,
      artworkId: artwork.id,
      title: artwork.name,
      detail: line.shown.detail.replace(formatSize(old), formatSize(piece)),
      widthIn: piece.widthIn,
      heightIn: piece.heightIn,
    },
  };
}

/** The item stays on hold until staff have looked at the new picture. */
export async function replaceHeldArtwork(
  { db, files, clock }: Shop,
  userId: string,
  { id, artworkId, replaces }: ParsedInput<'replaceHeldArtwork'>,
): Promise<void> {
  const staleFiles = await db.transaction(async (tx) => {
    const own = (await lockItems(tx, [id])).find(({ order }) => order.userId === userId);
    if (!own) throw new ApiError('not_found', 'One of those items was not found.');
    const { item } = own;
    const [hold] = await tx.select().from(holds).where(eq(holds.itemId, id));
    if (item.state !== 'held' || !hold?.message || !hold.orderedPrint || !item.line.print)
      throw new ApiError('wrong_state', 'The shop is not waiting for new artwork for this item.');
    if (!designsOf(item.line.print).some((design) => design.artworkId === replaces))
      throw invalidField('replaces', 'That design is not part of this item.');
    const artwork = found((await readArtworks(tx, userId, [artworkId])).get(artworkId), 'artwork');

    await replaceLine(tx, id, withArtwork(item.line, hold.orderedPrint, replaces, artwork));
    await tx.update(holds).set({ answeredAt: clock.now(), hasNewArtwork: true }).where(eq(holds.itemId, id));
    return tx.delete(printFiles).where(eq(printFiles.itemId, id)).returning();
  });
  await files.remove(staleFiles.map((file) => file.fileKey));
}
