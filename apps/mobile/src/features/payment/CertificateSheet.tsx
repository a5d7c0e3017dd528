import { zodResolver } from '@hookform/resolvers/zod';
import { certificateDetails } from '@printshop/contract';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useAction } from '../../data/api';
import { useMe } from '../../data/session';
import { Box, FormField } from '../../ui';
import { FormSheet } from '../../widgets/FormSheet';

/** Takes 3/5/2030, and 03052030 from a keypad that has no slash. */
function toIsoDate(typed: string): string {
  const [, month = '', day = '', year] = /^(\d\d?)\D?(\d\d?)\D?(\d{4})$/.exec(typed.trim()) ?? [];
  return `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
}

const typedDetails = certificateDetails.extend({
  expiresOn: z.string().transform(toIsoDate).pipe(z.iso.date('Enter a date as MM/DD/YYYY.')),
});

export function CertificateSheet({ onClose }: { onClose: () => void }): ReactElement {
  const [add] = useAction('addCertificate');
  const businessName = useMe().data?.businessName ?? '';
  const form = useForm({
    resolver: zodResolver(typedDetails),
    defaultValues: { businessName, number: '', state: '', expiresOn: '' },
  });
  const { control } = form;
  return (
    <FormSheet
      title="Resale certificate"
      action="Send for review"
      done="Sent for review"
      form={form}
      onSubmit={add}
      onClose={onClose}
    >
      <FormField control={control} name="businessName" label="Business name" />
      <FormField
        control={control}
        name="number"
        label="Permit number"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <Box row align="flex-start" gap={12}>
        <Box grow>
          <FormField control={control} name="state" label="State" autoCapitalize="characters" />
        </Box>
        <Box grow>
          <FormField
            control={control}
            name="expiresOn"
            label="Expires"
            placeholder="MM/DD/YYYY"
            inputMode="numeric"
          />
        </Box>
      </Box>
    </FormSheet>
  );
}
