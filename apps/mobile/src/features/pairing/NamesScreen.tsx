import type { LetteringStyle, RosterRow } from '@printshop/contract';
import { formatSize } from '@printshop/core';
import { toRgb } from '@printshop/core/pairing';
import { type ReactElement, useState } from 'react';
import { SvgXml } from 'react-native-svg';
import { useAction, useQuery } from '../../data/api';
import { useDraft } from '../../data/drafts';
import { useNavigate } from '../../data/navigation';
import { useQuickRows } from '../../data/quick-order';
import { Box, Button, Notice, PIGMENT, Text, useIsWide } from '../../ui';
import { Screen } from '../../widgets/Screen';
import { startingStyle } from './job-draft';
import { LetteringFields } from './LetteringFields';
import { RosterSection } from './RosterSection';
import { useSettled } from './use-settled';

const STARTING = { roster: [] as RosterRow[], lettering: startingStyle(PIGMENT.navy, undefined) };

/** Names and numbers without blanks. Quick order then prices them as singles and as a gang sheet. */
export default function NamesScreen(): ReactElement {
  const navigation = useNavigate();
  const isWide = useIsWide();
  const [{ roster, lettering }, change, drop] = useDraft<{ roster: RosterRow[]; lettering: LetteringStyle }>(
    'names',
    STARTING,
  );
  const [wantedIndex, setShownIndex] = useState(0);
  const shownIndex = wantedIndex < roster.length ? wantedIndex : 0;
  const [settled] = useSettled({ roster, lettering, shownIndex });
  const preview = useQuery('previewRoster', settled, { skip: roster.length === 0 });
  const { problems = [], sample } = preview.data ?? {};
  const [draw, drawing] = useAction('drawRoster');
  const { add } = useQuickRows();
  const error = drawing.error ?? preview.error;

  async function order(): Promise<void> {
    const { prints } = await draw({ roster, lettering }, { timeoutMs: 150_000 });
    add(prints.map((print, index) => ({ ...print, quantity: roster[index]?.quantity ?? 1 })));
    drop();
    navigation.replace('QuickOrder', { type: 'dtf' });
  }

  const backgroundColor = toRgb(lettering.color)[1] > 130 ? PIGMENT.navy : PIGMENT.silver;
  return (
    <Screen
      narrow={!sample}
      title="Names and numbers"
      actions={null}
      pinned={
        sample && (
          <Box grow={isWide} gap={4} padX={isWide ? 0 : 16}>
            <Box
              grow={isWide}
              pad={isWide ? 48 : 16}
              radius="card"
              align="center"
              justify="center"
              style={{ backgroundColor }}
            >
              <Box
                style={{
                  height: isWide ? 320 : 130,
                  maxWidth: '100%',
                  aspectRatio: sample.widthIn / sample.heightIn,
                }}
              >
                <SvgXml xml={sample.svg} width="100%" height="100%" preserveAspectRatio="xMidYMid meet" />
              </Box>
            </Box>
            <Text variant="label" tone="measure" align="center" figures>
              {formatSize(sample)}
            </Text>
          </Box>
        )
      }
      footer={
        <>
          {error && <Notice tone="error" message={error.message} />}
          <Button
            kind="primary"
            label="Price as singles or a sheet"
            disabled={roster.length === 0 || problems.length > 0}
            busy={drawing.isRunning}
            onPress={() => order().catch(() => undefined)}
          />
        </>
      }
    >
      <RosterSection
        roster={roster}
        sizes={[]}
        problems={problems}
        shownIndex={shownIndex}
        onShow={setShownIndex}
        onChange={(rows) => change({ roster: rows })}
      >
        <LetteringFields
          style={lettering}
          onChange={(set) => change({ lettering: { ...lettering, ...set } })}
        />
      </RosterSection>
    </Screen>
  );
}
