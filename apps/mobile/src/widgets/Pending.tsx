import type { Query } from '@printshop/client';
import type { ReactElement } from 'react';
import { Notice, Skeleton } from '../ui';

interface Props {
  /** The queries that the screen is waiting for. */
  of: Pick<Query<unknown>, 'error' | 'refetch'>[];
  heights: number[];
  columns?: number;
}

/** Stands in for content that has not loaded: a skeleton of its shape, or the error with a retry. */
export function Pending({ of: queries, ...shape }: Props): ReactElement {
  const failed = queries.filter((query) => query.error);
  const error = failed[0]?.error;
  if (!error) return <Skeleton {...shape} />;
  const retry = { label: 'Try again', onPress: () => failed.map((query) => query.refetch()) };
  return (
    <Notice tone="error" message={error.message} action={error.code === 'not_found' ? undefined : retry} />
  );
}
