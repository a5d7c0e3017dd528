import { NativeSelect } from '@mantine/core';
import type { ReactElement } from 'react';
import { useQuery } from '../api';

/** An empty value is any finish. */
export function FinishSelect({
  value,
  onChange,
}: {
  value: string;
  onChange: (finishId: string) => void;
}): ReactElement {
  const products = useQuery('listTransferProducts').data?.items ?? [];
  const finishes = products
    .filter(({ id, finishId }) => id === finishId)
    .map(({ id, name }) => ({ value: id, label: name }));
  return (
    <NativeSelect
      size="xs"
      aria-label="Finish"
      value={value}
      onChange={({ target }) => onChange(target.value)}
      data={[{ value: '', label: 'Any finish' }, ...finishes]}
    />
  );
}
