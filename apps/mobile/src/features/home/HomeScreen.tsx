import { formatCents } from '@printshop/core';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useQuery } from '../../data/api';
import { useNavigate, useOpenTab } from '../../data/navigation';
import { useIsSignedIn, useMe } from '../../data/session';
import { Badge, Box, Button, Icon, Section, Tap, Text, useIsWide } from '../../ui';
import { OrderCard } from '../../widgets/OrderCard';
import { ProductTiles } from '../../widgets/ProductTiles';
import { Screen } from '../../widgets/Screen';
import { UploadProgress } from '../../widgets/UploadProgress';
import { CutoffCard } from './CutoffCard';
import { ManyDesigns } from './ManyDesigns';

function RecentOrders(): ReactElement | null {
  const openTab = useOpenTab();
  const orders = useQuery('listOrders', {}, { skip: !useIsSignedIn() }).data?.items.slice(0, 4) ?? [];
  if (orders.length === 0) return null;
  return (
    <Section
      title="Recent orders"
      action={<Button kind="quiet" label="All orders" onPress={() => openTab('Orders')} />}
    >
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={{ gap: 12 }}>
        {orders.map((order) => (
          <Box key={order.id} style={{ width: 279 }}>
            <OrderCard order={order} />
          </Box>
        ))}
      </ScrollView>
    </Section>
  );
}

function CreditCard(): ReactElement | null {
  const me = useMe().data;
  const navigation = useNavigate();
  if (!me) return null;
  const balance = formatCents(me.storeCreditCents + me.cashbackCents);
  return (
    <Tap
      card
      row
      gap={12}
      pad={16}
      label={`Store credit, ${balance}`}
      onPress={() => navigation.navigate('Credit')}
    >
      <Icon icon={Wallet} tone="secondary" />
      <Text variant="strong">Store credit</Text>
      <Box grow>{me.vipStatus === 'active' && <Badge tone="vip" label="VIP" />}</Box>
      <Text variant="heading" figures>
        {balance}
      </Text>
      <Icon icon={ChevronRight} tone="secondary" />
    </Tap>
  );
}

export default function HomeScreen(): ReactElement {
  return (
    <Screen>
      <Box gap={12} style={useIsWide() && { marginTop: 16 }}>
        <CutoffCard />
        <UploadProgress />
      </Box>
      <RecentOrders />
      <Section title="Start an order">
        <Box gap={12}>
          <ProductTiles />
          <ManyDesigns />
        </Box>
      </Section>
      <CreditCard />
    </Screen>
  );
}
