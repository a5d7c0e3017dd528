import { type Address, formatAddress } from '@printshop/contract';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { Box, Button, ChoiceRow, Field, Sheet, Text } from '../../ui';
import { AddressSheet } from '../../widgets/AddressSheet';
import type { Delivery } from './use-delivery';

const SHOWN = { inCart: 3, inSheet: 30 };

export function AddressChoice({ request, addresses, change }: Delivery): ReactElement {
  const [sheet, setSheet] = useState<'add' | 'edit' | 'all'>();
  const [search, setSearch] = useState('');
  const close = (): void => setSheet(undefined);
  function choose({ id }: Address): void {
    close();
    change({ addressId: id });
  }
  const rows = (shown: Address[]): ReactElement => (
    <Box role="radiogroup" aria-label="Address" gap={8}>
      {shown.map((address) => (
        <ChoiceRow
          key={address.id}
          label={address.name}
          detail={formatAddress(address)}
          selected={address.id === request.addressId}
          onPress={() => choose(address)}
        />
      ))}
    </Box>
  );
  const chosen = addresses.find(({ id }) => id === request.addressId);
  const hasMany = addresses.length > SHOWN.inCart;
  const matches = addresses.filter((address) =>
    `${address.name} ${formatAddress(address)}`.toLowerCase().includes(search.trim().toLowerCase()),
  );
  return (
    <>
      {chosen && rows(hasMany ? [chosen] : addresses)}
      {hasMany && <Button label="Choose another address" onPress={() => setSheet('all')} />}
      <Box row wrap justify="space-between">
        <Button
          grow={!chosen}
          kind={chosen ? 'quiet' : 'secondary'}
          icon={Plus}
          label="Add an address"
          onPress={() => setSheet('add')}
        />
        {chosen && (
          <Button
            kind="quiet"
            icon={Pencil}
            label="Edit"
            spokenAs="Edit this address"
            onPress={() => setSheet('edit')}
          />
        )}
      </Box>
      {(sheet === 'add' || sheet === 'edit') && (
        <AddressSheet address={sheet === 'edit' ? chosen : undefined} onSaved={choose} onClose={close} />
      )}
      {sheet === 'all' && (
        <Sheet title="Ship to" onClose={close}>
          <Field label="Search addresses" value={search} onChangeText={setSearch} autoCorrect={false} />
          {matches.length === 0 && <Text tone="secondary">No saved address matches that.</Text>}
          {rows(matches.slice(0, SHOWN.inSheet))}
        </Sheet>
      )}
    </>
  );
}
