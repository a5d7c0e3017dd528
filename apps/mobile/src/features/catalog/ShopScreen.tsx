import type { Reply } from '@printshop/contract';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useQuery } from '../../data/api';
import { useNavigate } from '../../data/navigation';
import { Box, Button, PIGMENT, Section, Tap, Text } from '../../ui';
import { BlankPicture } from '../../widgets/BlankPicture';
import { ProductTiles } from '../../widgets/ProductTiles';
import { Screen } from '../../widgets/Screen';
import { DecoratedSections } from './DecoratedSections';
import { DEPARTMENTS } from './use-filters';

const TINTS = [
  PIGMENT.cyan,
  PIGMENT.leather,
  PIGMENT.green,
  PIGMENT.navy,
  PIGMENT.orange,
  PIGMENT.silver,
  PIGMENT.gold,
];

function StyleRail({ kind, count, styles }: Reply<'getCatalogSummary'>['items'][number]): ReactElement {
  const navigation = useNavigate();
  const { department, title } = DEPARTMENTS[kind];
  const all = `See all ${count.toLocaleString('en-US')}`;
  return (
    <Section
      title={`${title} by style`}
      action={
        <Button
          kind="quiet"
          label={all}
          spokenAs={`${all} in ${title}`}
          onPress={() => navigation.navigate('Catalog', { department })}
        />
      }
    >
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={{ gap: 12 }}>
        {styles.map(({ style, shape }, position) => (
          <Tap
            key={style}
            role="link"
            label={style}
            gap={8}
            style={{ width: 104 }}
            onPress={() => navigation.navigate('Catalog', { department, style })}
          >
            <Box fill="well" radius="card" style={{ height: 130 }}>
              <BlankPicture shape={shape} swatch={{ hex: TINTS[position % TINTS.length] ?? PIGMENT.navy }} />
            </Box>
            <Text variant="label" align="center" numberOfLines={2}>
              {style}
            </Text>
          </Tap>
        ))}
      </ScrollView>
    </Section>
  );
}

export default function ShopScreen(): ReactElement {
  const kinds = useQuery('getCatalogSummary').data?.items ?? [];
  return (
    <Screen title="Shop">
      <ProductTiles />
      {kinds.map((summary) => (
        <StyleRail key={summary.kind} {...summary} />
      ))}
      <DecoratedSections />
    </Screen>
  );
}
