import type { CartLine, CatalogProduct, ShopInfo, Swatch, TransferProduct } from '@printshop/contract';
import { formatCents, sum } from '@printshop/core';
import { type Fit, fitOf, PLACEMENT_NAMES, shownFit } from '@printshop/core/pairing';
import ImageDown from 'lucide-react-native/icons/image-down';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useAction, useQuery } from '../../data/api';
import { useDraft } from '../../data/drafts';
import { countOf } from '../../data/format';
import { useNavigate, useParams } from '../../data/navigation';
import { download } from '../../platform/download';
import { absoluteUrl, Box, Card, ChoiceRow, IconButton, Notice, Section, Text, ToggleRow } from '../../ui';
import { OrderBar } from '../../widgets/OrderBar';
import { Screen } from '../../widgets/Screen';
import { type Quantities, SizeGrid } from '../../widgets/SizeGrid';
import { Swatches } from '../../widgets/Swatches';
import { AmountRow } from '../../widgets/TotalsCard';
import { DesignsSection } from './DesignsSection';
import {
  countRoster,
  countsInStock,
  draftFrom,
  letteringOf,
  placementsOf,
  sizeIn,
  withRoster,
} from './job-draft';
import { LetteringFields } from './LetteringFields';
import { MockUp } from './MockUp';
import { OptionChips } from './OptionChips';
import { RosterSection } from './RosterSection';
import { useSettled } from './use-settled';

/** Each name of a long roster is drawn before the job joins the cart. */
const SAVE_CALL = { timeoutMs: 150_000 };

interface Props {
  product: CatalogProduct;
  shop: ShopInfo;
  /** Those that stick to the product, and the one that a new design starts with. */
  finishes: TransferProduct[];
  finish: TransferProduct;
  cartLines: CartLine[];
  /** The lines that this job replaces. */
  lines: CartLine[];
}

export function JobBuilder({ product, shop, finishes, finish, cartLines, lines }: Props): ReactElement {
  const navigation = useNavigate();
  const {
    color: sentColor,
    sizes: sentSizes,
    jobId,
    lineIds,
    pressed: sentPressed,
  } = useParams('Pair') ?? {};
  const key = ['pair', product.id, jobId, lineIds].join(' ');
  const [draft, change, drop] = useDraft(key, draftFrom(product, lines, sentPressed !== undefined));
  const [, changeProductPage] = useDraft<Quantities>(`blanks-${product.id}`, {});
  const receive = useEffectEvent(() => {
    change({ color: sentColor ?? draft.color, counts: parseCounts(sentSizes) ?? draft.counts });
    navigation.setParams({ color: undefined, sizes: undefined });
  });
  useEffect(() => void ((sentColor ?? sentSizes) !== undefined && receive()), [sentColor, sentSizes]);
  // An edit that is not saved must not hide later changes made in the cart.
  useEffect(() => (jobId ? drop : undefined), [jobId, drop]);

  const swatch = (product.swatches.find(({ name }) => name === draft.color) ?? product.swatches[0]) as Swatch;
  const variants = product.variants.filter(({ color }) => color === swatch.name);
  const sizes = variants.map(({ size }) => size);
  const counts = countsInStock(draft, variants);
  const picked = variants.filter(({ size }) => counts[size]);
  const pieces = sum(picked.map(({ size }) => counts[size] ?? 0));
  const fitsOf = (of: typeof variants): Fit[] => of.map(({ size }) => fitOf(product, size, shop.placements));
  const fit = (shownFit(fitsOf(picked)) ?? shownFit(fitsOf(variants))) as Fit;
  const adultFit = fitOf({ ...product, name: '' }, 'L', shop.placements);
  const lettering = letteringOf(draft, adultFit, swatch.hex, finishes[0] ?? finish);
  const { roster, followSizes, pressed } = draft;
  const [wantedIndex, setShownIndex] = useState(0);
  const shownIndex = wantedIndex < roster.length ? wantedIndex : 0;

  // Until sizes are chosen, one blank stands in, so that artwork and roster are still checked.
  const standIn = variants.find(({ size }) => fitOf(product, size, shop.placements).group === fit.group);
  const garments = (picked.length > 0 || !standIn ? picked : [standIn]).map(({ sku, size }) => ({
    sku,
    quantity: counts[size] || 1,
  }));
  const designs = draft.designs.map(({ lineId: _replaced, ...design }) => design);
  const job = {
    garments,
    designs,
    roster,
    lettering: roster.length > 0 ? lettering : null,
    followSizes,
    pressed,
  };
  const replacesLineIds = [
    ...lines.flatMap(({ id, kind }) => (kind === 'blank' && id !== jobId ? id : [])),
    ...draft.designs.flatMap(({ lineId }) => lineId ?? []),
  ];
  const request = { ...job, id: lines.find((line) => line.job)?.id, replacesLineIds };
  const [settled, isCurrent] = useSettled({ ...request, shownIndex });
  const query = useQuery('previewJob', settled, { refetchOnMountOrArgChange: true });
  const preview = query.error ? undefined : query.data;
  const [save, saving] = useAction('saveJob');
  const [drawMockUp, drawing] = useAction('drawMockUp');

  const hasPrints = designs.length > 0 || roster.length > 0;
  const problems = hasPrints ? (preview?.problems ?? []) : [];
  const rowProblems = problems.filter(({ rosterIndex }) => rosterIndex !== undefined);
  const jobProblem = pieces > 0 ? problems.find(({ rosterIndex }) => rosterIndex === undefined) : undefined;
  const blocker =
    (!hasPrints && 'Add artwork, or names and numbers') ||
    (rowProblems.length > 0 &&
      `Fix ${countOf(new Set(rowProblems.map((each) => each.rosterIndex)).size, 'roster row')}`) ||
    (pieces === 0 && 'Enter sizes and quantities');
  const totalCents = blocker || jobProblem ? undefined : preview?.totalCents;
  const unnamed = roster.length > 0 ? pieces - sum(Object.values(countRoster(roster, sizes))) : 0;
  const shownSize = sizeIn(sizes, roster[shownIndex]?.size ?? '');
  const { firstCents, furtherCents, leadDays } = shop.pressing;
  const faint = preview?.faintPlacements ?? [];

  async function addToCart(): Promise<void> {
    await save(request, SAVE_CALL);
    navigation.popTo('Cart');
    changeProductPage(Object.fromEntries(variants.map(({ sku }) => [sku, 0])));
    drop();
  }
  async function savePicture(): Promise<void> {
    const { url } = await drawMockUp({ ...job, shownIndex });
    await download(absoluteUrl(url), `${product.name} mock-up.png`);
  }

  const failure = query.error ?? drawing.error;
  return (
    <Screen
      title={product.name}
      actions={
        <IconButton
          label="Save mock-up as a picture"
          icon={ImageDown}
          disabled={!hasPrints || drawing.isRunning}
          onPress={() => savePicture().catch(() => undefined)}
        />
      }
      pinned={
        <MockUp
          fit={fit}
          swatch={swatch}
          designs={designs}
          followSizes={followSizes}
          lettering={
            roster.length > 0 && preview?.sample
              ? {
                  ...preview.sample,
                  placement: lettering.placement,
                  fit: shownSize ? fitOf(product, shownSize, shop.placements) : fit,
                }
              : undefined
          }
          warning={
            faint.length > 0
              ? `${faint.map((place) => PLACEMENT_NAMES[place]).join(' and ')}: hard to see on ${swatch.name || 'this color'}`
              : undefined
          }
        />
      }
      footer={
        <>
          {failure && (
            <Notice
              tone="error"
              message={failure.message}
              action={query.error && { label: 'Try again', onPress: query.refetch }}
            />
          )}
          {jobProblem && !blocker && <Notice tone="error" message={jobProblem.message} />}
          <OrderBar
            label={request.id ? 'Save changes' : 'Add to cart'}
            totalCents={totalCents}
            detail={
              blocker ||
              `${countOf(pieces, 'piece')}${totalCents ? ` · ${formatCents(Math.round(totalCents / pieces))} each` : ''}`
            }
            disabled={!saving.isRunning && (!isCurrent || !query.currentData)}
            state={saving}
            onOrder={addToCart}
          />
        </>
      }
    >
      {product.colors.some(Boolean) && (
        <Section title={`Color: ${swatch.name || 'Standard'}`}>
          <Swatches swatches={product.swatches} value={swatch.name} onChange={(color) => change({ color })} />
        </Section>
      )}
      <DesignsSection
        designs={draft.designs}
        fit={followSizes ? adultFit : (fitsOf(picked).sort((a, b) => a.scale - b.scale)[0] ?? fit)}
        taken={roster.length > 0 ? lettering.placement : undefined}
        finishes={finishes}
        finish={finish}
        cartLines={cartLines}
        onChange={(changed) => change({ designs: changed })}
      />
      <RosterSection
        roster={roster}
        sizes={sizes}
        problems={rowProblems}
        shownIndex={shownIndex}
        onShow={setShownIndex}
        onChange={(rows) => change(withRoster(draft, rows, sizes))}
      >
        <LetteringFields
          style={lettering}
          onChange={(set) => change({ lettering: { ...draft.lettering, ...set } })}
        />
        <OptionChips
          label="Names go on"
          options={placementsOf(product).map((value) => ({ value, label: PLACEMENT_NAMES[value] }))}
          value={lettering.placement}
          onChange={(placement) => change({ lettering: { ...draft.lettering, placement } })}
        />
        {finishes.length > 1 && (
          <OptionChips
            label="Finish of the names"
            options={finishes.map(({ id, name }) => ({ value: id, label: name }))}
            value={lettering.transferProductId}
            onChange={(transferProductId) => change({ lettering: { ...draft.lettering, transferProductId } })}
          />
        )}
      </RosterSection>
      <Section title="Sizes and quantities">
        <SizeGrid
          variants={variants}
          quantities={Object.fromEntries(variants.map(({ sku, size }) => [sku, counts[size] ?? 0]))}
          onChange={(sku, count) =>
            change({
              counts: { ...draft.counts, [variants.find((each) => each.sku === sku)?.size ?? '']: count },
            })
          }
        />
        {unnamed > 0 && (
          <Notice
            tone="warning"
            message={`${countOf(unnamed, 'blank')} in the grid will have no name or number.`}
          />
        )}
        {fitsOf(variants).some(({ group }) => group !== 'adult') && (
          <ToggleRow
            label="Match prints to each size"
            detail="Smaller on children's sizes, and a larger front on 2XL and up"
            value={followSizes}
            onChange={(value) => change({ followSizes: value })}
          />
        )}
      </Section>
      <Section title="Who applies them">
        <Box role="radiogroup" aria-label="Who applies them" gap={8}>
          <ChoiceRow
            label="Loose transfers"
            detail="They come with the blanks, and you apply them"
            selected={!pressed}
            onPress={() => change({ pressed: false })}
          />
          <ChoiceRow
            label="Pressed by the shop"
            detail={`${formatCents(firstCents)} a piece, ${formatCents(furtherCents)} for each further print. Adds ${countOf(leadDays, 'business day')}`}
            selected={pressed}
            onPress={() => change({ pressed: true })}
          />
        </Box>
      </Section>
      {preview && totalCents !== undefined && (
        <Card gap={8}>
          {preview.costs.map(({ label, quantity, totalCents: cents }) => (
            <AmountRow key={label} label={`${label} × ${quantity}`} amount={formatCents(cents)} />
          ))}
          <Text variant="caption" tone="secondary">
            Quantity breaks are included. The cart adds {formatCents(shop.handling.feeCents)} handling,
            shipping and tax, and takes off any VIP discount.
          </Text>
        </Card>
      )}
    </Screen>
  );
}

/** Reads "M:4|L:6", from an address that anyone may have edited. */
function parseCounts(sent: string | undefined): Record<string, number> | undefined {
  const pairs = [...(sent ?? '').matchAll(/([^|]*):(\d{1,4})(?=\||$)/g)];
  return pairs.length > 0
    ? Object.fromEntries(pairs.map(([, size, count]) => [size, Number(count)]))
    : undefined;
}
