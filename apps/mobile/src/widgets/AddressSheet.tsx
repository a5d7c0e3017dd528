import { zodResolver } from '@hookform/resolvers/zod';
import { showFailure } from '@printshop/client';
import { type Address, postalAddress } from '@printshop/contract';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useAction } from '../data/api';
import { useMe } from '../data/session';
import { Box, Button, FormError, FormField, Sheet } from '../ui';

interface Props {
  /** The address to edit. Without one, a new address is added. */
  address?: Address;
  onSaved: (address: Address) => void;
  onClose: () => void;
}

export function AddressSheet({ address, onSaved, onClose }: Props): ReactElement {
  const [add] = useAction('addAddress');
  const [update] = useAction('updateAddress');
  const name = useMe().data?.name ?? '';
  const form = useForm({
    resolver: zodResolver(postalAddress),
    defaultValues: address ?? { name, line1: '', line2: '', city: '', state: '', zip: '' },
  });
  const { control } = form;
  const save = form.handleSubmit((values) =>
    (address ? update({ ...values, id: address.id }) : add(values)).then(onSaved, (error) =>
      showFailure(form, error),
    ),
  );
  return (
    <Sheet
      title={address ? 'Edit address' : 'New address'}
      onClose={onClose}
      holdsInput
      footer={
        <Button kind="primary" label="Save address" busy={form.formState.isSubmitting} onPress={save} />
      }
    >
      <FormField control={control} name="name" label="Recipient" autoComplete="name" />
      <FormField control={control} name="line1" label="Street address" autoComplete="address-line1" />
      <FormField
        control={control}
        name="line2"
        label="Suite or apartment (optional)"
        autoComplete="address-line2"
      />
      <FormField control={control} name="city" label="City" textContentType="addressCity" />
      <Box row align="flex-start" gap={12}>
        <Box grow>
          <FormField
            control={control}
            name="state"
            label="State"
            autoCapitalize="characters"
            textContentType="addressState"
          />
        </Box>
        <Box grow>
          <FormField
            control={control}
            name="zip"
            label="ZIP code"
            inputMode="numeric"
            autoComplete="postal-code"
            onSubmitEditing={() => save()}
          />
        </Box>
      </Box>
      <FormError control={control} />
    </Sheet>
  );
}
