import { Pagination } from '@mantine/core';
import { PAGE_SIZE } from '@printshop/contract';
import type { ReactElement } from 'react';

interface Props {
  /** Rows on all pages. */
  total: number;
  page: number;
  onChange: (page: number) => void;
  pageSize?: number;
}

export function Pager({ total, page, onChange, pageSize = PAGE_SIZE }: Props): ReactElement {
  return (
    <Pagination
      mt="sm"
      size="sm"
      total={Math.ceil(total / pageSize)}
      value={page}
      onChange={onChange}
      hideWithOnePage
      getControlProps={(control) => ({ 'aria-label': `${control} page` })}
    />
  );
}
