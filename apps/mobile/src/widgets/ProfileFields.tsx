import type { ReactElement } from 'react';
import type { Control, Path } from 'react-hook-form';
import { FormField } from '../ui';

const FIELDS = [
  { name: 'name', label: 'Your name', autoComplete: 'name' },
  { name: 'businessName', label: 'Business name (optional)', autoComplete: 'organization' },
  { name: 'phone', label: 'Phone (optional)', inputMode: 'tel', autoComplete: 'tel' },
] as const;

export function ProfileFields<Values extends { name: string }, Output>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}): ReactElement {
  return (
    <>
      {FIELDS.map((field) => (
        <FormField key={field.name} control={control} {...field} name={field.name as Path<Values>} />
      ))}
    </>
  );
}
