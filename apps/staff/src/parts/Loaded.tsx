import { Alert, Button, Group, Skeleton, Stack } from '@mantine/core';
import type { Query } from '@printshop/client';
import type { ReactElement, ReactNode } from 'react';

interface Props<Data> {
  query: Pick<Query<Data>, 'data' | 'error' | 'refetch'>;
  children: (data: Data) => ReactNode;
}

export function LoadingRows(): ReactElement {
  return (
    <Stack gap="xs" role="status" aria-label="Loading">
      {[1, 0.7, 0.45, 0.25].map((opacity) => (
        <Skeleton key={opacity} height={48} opacity={opacity} />
      ))}
    </Stack>
  );
}

/** Shows a query's data, a skeleton before it comes, and a failure with a retry. Old data stays under a failure. */
export function Loaded<Data>({ query: { data, error, refetch }, children }: Props<Data>): ReactElement {
  return (
    <>
      {error && (
        <Alert color="red" mb="sm" py="xs">
          <Group justify="space-between">
            {error.message}
            <Button size="xs" variant="default" onClick={refetch}>
              Try again
            </Button>
          </Group>
        </Alert>
      )}
      {data === undefined ? !error && <LoadingRows /> : children(data)}
    </>
  );
}
