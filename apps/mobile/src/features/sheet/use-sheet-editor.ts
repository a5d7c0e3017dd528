import {
  type GangSize,
  MAX_SHEET_PIECES,
  type SheetPlacement,
  type TransferProduct,
} from '@printshop/contract';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useDraft } from '../../data/drafts';
import {
  type Designs,
  type SheetJob,
  type SheetPage,
  startingWidthIn,
  useDesigns,
} from '../../data/sheet-jobs';
import { toast } from '../../ui';
import { type Piece, placeCopies, SAME_IN, toPiece, usedLengthIn } from './pieces';
import { type Faults, trackFaults } from './track-faults';

const MAX_UNDO = 100;

export interface OpenPage extends SheetPage {
  /** Those placements whose picture has loaded. */
  pieces: Piece[];
  usedIn: number;
  size: GangSize;
  /** The cheapest size that holds the pieces where they are. */
  cheapest: GangSize | undefined;
}

export interface SheetEditor {
  job: SheetJob;
  product: TransferProduct;
  designs: Designs;
  pages: OpenPage[];
  /** The one on show, which the edits below apply to. */
  page: OpenPage;
  faults: Faults;
  selected: Piece | undefined;
  show(pageIndex: number): void;
  select(piece: Piece | undefined): void;
  /** One step of undo. */
  change(changes: Partial<SheetJob>): void;
  changePage(changes: Partial<SheetPage>): void;
  rename(name: string): void;
  /** They are placed once their outlines arrive. */
  addDesigns(artworkIds: string[]): void;
  addCopies(piece: Piece, count: number): void;
  replace(piece: Piece, edited: Piece): void;
  /** From any page. */
  remove(placements: SheetPlacement[]): void;
  undo?: () => void;
  redo?: () => void;
  dropDraft(): void;
}

function openPage(page: SheetPage, { gangSizes }: TransferProduct, designs: Designs['byId']): OpenPage {
  const pieces = page.placements.flatMap((placement) => {
    const design = designs.get(placement.artworkId);
    return design ? [toPiece(placement, design)] : [];
  });
  const usedIn = usedLengthIn(pieces);
  const widthIn = Math.max(...gangSizes.map((size) => size.widthIn));
  const [cheapest] = gangSizes
    .filter((size) => size.widthIn === widthIn && size.heightIn >= usedIn - SAME_IN)
    .sort((a, b) => a.priceCents - b.priceCents);
  const longest = gangSizes.reduce((most, size) => (size.heightIn > most.heightIn ? size : most));
  const size = gangSizes.find(({ label }) => label === page.gangSize) ?? cheapest ?? longest;
  return { ...page, pieces, usedIn, cheapest, size };
}

/** `products` are those sold as sheets, with the one to start on first. */
export function useSheetEditor(
  draftKey: string,
  starting: SheetJob,
  products: [TransferProduct, ...TransferProduct[]],
): SheetEditor {
  const [job, write, dropDraft] = useDraft(draftKey, starting);
  const [{ past, future }, setHistory] = useState<Record<'past' | 'future', SheetJob[]>>({
    past: [],
    future: [],
  });
  const [shownIndex, show] = useState(0);
  const [chosen, setChosen] = useState<SheetPlacement>();
  // By artwork id. Uploads add to it whenever they finish, even after the customer has left the screen.
  const [awaited, setAwaited] = useDraft<Record<string, true | undefined>>(`${draftKey} arrivals`, {});
  const arriving = Object.keys(awaited).filter((id) => awaited[id]);
  const markAwaited = (ids: string[], value: true | undefined): void =>
    setAwaited(Object.fromEntries(ids.map((id) => [id, value])));

  const product = products.find(({ id }) => id === job.transferProductId) ?? products[0];
  const placements = job.pages.flatMap((each) => each.placements);
  const designs = useDesigns([...placements.map((placement) => placement.artworkId), ...arriving]);
  const pages = useMemo(
    () => job.pages.map((each) => openPage(each, product, designs.byId)),
    [job.pages, product, designs.byId],
  );
  const pageIndex = Math.min(shownIndex, pages.length - 1);
  const page = pages[pageIndex] as OpenPage;
  const filmWidthIn = page.size.widthIn;
  const findFaults = useMemo(() => trackFaults(filmWidthIn), [filmWidthIn]);
  const faults = useMemo(() => findFaults(page.pieces, page.size), [findFaults, page]);

  function change(changes: Partial<SheetJob>): void {
    setHistory({ past: [...past.slice(1 - MAX_UNDO), job], future: [] });
    const kept = (changes.pages ?? job.pages).filter((each) => each.placements.length > 0);
    write({
      transferProductId: product.id,
      ...changes,
      pages: kept.length > 0 ? kept : (changes.pages ?? job.pages).slice(0, 1),
    });
  }
  const changePage = (changes: Partial<SheetPage>): void =>
    change({ pages: job.pages.map((each, index) => (index === pageIndex ? { ...each, ...changes } : each)) });

  function place(originals: Piece[], count: number): void {
    if (placements.length + originals.length * count > MAX_SHEET_PIECES)
      return toast(`A job holds up to ${MAX_SHEET_PIECES.toLocaleString('en-US')} pieces.`);
    const added: Piece[] = [];
    for (const piece of originals)
      added.push(...placeCopies([...page.pieces, ...added], piece, count, filmWidthIn));
    changePage({ placements: [...page.placements, ...added.map((piece) => piece.placement)] });
    setChosen(added.length === 1 ? added[0]?.placement : undefined);
  }

  const placeArrivals = useEffectEvent(() => {
    const originals = arriving.flatMap((artworkId) => {
      const design = designs.byId.get(artworkId);
      return design
        ? [
            toPiece(
              { artworkId, widthIn: startingWidthIn(design, product), xIn: 0, yIn: 0, rotationDeg: 0 },
              design,
            ),
          ]
        : [];
    });
    markAwaited(arriving, undefined);
    if (originals.length > 0) place(originals, 1);
  });
  const arrived = designs.query.currentData ? arriving.join() : '';
  // oxlint-disable-next-line react/set-state-in-effect -- an outline arriving from the shop is an edit, with its step of undo
  useEffect(() => void (arrived && placeArrivals()), [arrived]);

  function stepTo(
    target: SheetJob | undefined,
    history: Record<'past' | 'future', SheetJob[]>,
  ): (() => void) | undefined {
    if (!target) return undefined;
    return () => {
      setHistory(history);
      write({ ...target, name: job.name });
    };
  }

  return {
    job,
    product,
    designs,
    pages,
    page,
    faults,
    selected: page.pieces.find((piece) => piece.placement === chosen),
    show,
    select: (piece) => setChosen(piece?.placement),
    change,
    changePage,
    rename: (name) => write({ name }),
    addDesigns: (artworkIds) => markAwaited(artworkIds, true),
    addCopies: (piece, count) => place([piece], count),
    replace(piece, edited) {
      changePage({
        placements: page.placements.map((each) => (each === piece.placement ? edited.placement : each)),
      });
      setChosen(edited.placement);
    },
    remove(doomed) {
      const gone = new Set(doomed);
      change({
        pages: job.pages.map((each) => ({
          ...each,
          placements: each.placements.filter((placement) => !gone.has(placement)),
        })),
      });
    },
    undo: stepTo(past[past.length - 1], { past: past.slice(0, -1), future: [job, ...future] }),
    redo: stepTo(future[0], { past: [...past, job], future: future.slice(1) }),
    dropDraft,
  };
}
