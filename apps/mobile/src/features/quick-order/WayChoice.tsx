import { formatCents } from '@printshop/core';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import type { ReactElement } from 'react';
import { useDraft } from '../../data/drafts';
import { useNavigate } from '../../data/navigation';
import { HANDED_OVER_SHEETS, pagesOf, type SheetJob } from '../../data/sheet-jobs';
import { Box, Button, ChoiceRow, Notice, Section } from '../../ui';
import type { Way, Ways } from './use-ways';

interface Props extends Ways {
  sheetProductId: string | undefined;
  chosen: Way | undefined;
  onChoose: (way: Way['id']) => void;
}

export function WayChoice({ ways, cheapest, sheetProductId, chosen, onChoose }: Props): ReactElement {
  const navigation = useNavigate();
  const [, handOver] = useDraft<Partial<SheetJob>>(HANDED_OVER_SHEETS, {});
  const shown = chosen?.plan ? chosen : ways.filter((way) => way.plan).pop();
  const savedCents = (ways[0]?.totalCents ?? 0) - (cheapest?.totalCents ?? 0);
  function openBuilder(): void {
    if (!shown?.plan || shown.id === 'singles') return;
    handOver({ transferProductId: sheetProductId, name: '', cut: shown.id, pages: pagesOf(shown.plan) });
    navigation.push('SheetBuilder', { from: 'quick-order' });
  }
  return (
    <Section title="Print it as">
      <Box role="radiogroup" aria-label="Print it as" gap={8}>
        {ways.map((way) => (
          <ChoiceRow
            key={way.id}
            label={way.name}
            detail={way.detail}
            price={way.totalCents === undefined ? '—' : formatCents(way.totalCents)}
            selected={way === chosen}
            onPress={() => onChoose(way.id)}
          />
        ))}
      </Box>
      {ways.some((way) => way.retry) ? (
        <Notice
          tone="error"
          message="Sheets could not be priced."
          action={{ label: 'Try again', onPress: () => ways.map((way) => way.retry?.()) }}
        />
      ) : (
        cheapest && (
          <Notice
            tone="success"
            title={`Recommended: ${cheapest.name.toLowerCase()}`}
            message={
              cheapest.plan
                ? `It saves ${formatCents(savedCents)} over single transfers. You cut the pieces apart.`
                : 'No sheet costs less for this job.'
            }
          />
        )
      )}
      {sheetProductId !== undefined && (
        <Button
          label="See and edit the sheet"
          icon={LayoutDashboard}
          disabled={!shown}
          onPress={openBuilder}
        />
      )}
    </Section>
  );
}
