import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { useOpenTab } from '../../data/navigation';
import { useMe, useSession } from '../../data/session';
import { Button, Card, Text } from '../../ui';
import { Pending } from '../../widgets/Pending';
import { Screen } from '../../widgets/Screen';

export default function AccountScreen(): ReactElement {
  const me = useMe();
  const { signOut } = useSession();
  const openTab = useOpenTab();
  return (
    <Screen title="Account" narrow actions={null}>
      {me.data ? (
        <Card gap={4}>
          <Text variant="title">{me.data.name}</Text>
          <Text tone="secondary">{me.data.email}</Text>
        </Card>
      ) : (
        <Pending of={[me]} heights={[88]} />
      )}
      <Button label="Sign out" icon={LogOut} onPress={() => signOut().then(() => openTab('Home'))} />
    </Screen>
  );
}
