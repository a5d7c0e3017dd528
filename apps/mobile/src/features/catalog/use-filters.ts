import { type Input, PRODUCT_SORTS, type ProductSort } from '@printshop/contract';
import { type Screens, useNavigate, useParams } from '../../data/navigation';

export const DEPARTMENTS = {
  apparel: { department: 'apparel', title: 'Apparel' },
  hardGood: { department: 'hard-goods', title: 'Hard Goods' },
} as const;

export const LIST_FILTERS = ['style', 'colorFamily', 'size', 'brand'] as const;
export type ListFilter = (typeof LIST_FILTERS)[number];

type Params = Screens['Catalog'];

export interface Filters {
  params: Params;
  kind: keyof typeof DEPARTMENTS;
  sort: ProductSort;
  /** What to ask the API. */
  search: Omit<Input<'searchProducts'>, 'page'> & { minPriceCents?: number; maxPriceCents?: number };
  chosen: (filter: ListFilter) => string[];
  toggle: (filter: ListFilter, value: string) => void;
  /** An empty value leaves the URL. */
  change: (changes: Partial<Omit<Params, 'department'>>) => void;
  clear: () => void;
}

export const toCents = (dollars = ''): number | undefined =>
  /^(\d{1,6}\.?\d{0,2}|\.\d{1,2})$/.test(dollars) ? Math.round(Number(dollars) * 100) : undefined;

/** The list's search and filters. They live in the screen's parameters, and so in its URL. */
export function useFilters(): Filters {
  const params = useParams('Catalog');
  const navigation = useNavigate();
  const kind = params.department === 'hard-goods' ? 'hardGood' : 'apparel';
  const sort = PRODUCT_SORTS.find((known) => known === params.sort) ?? 'best';
  const chosen: Filters['chosen'] = (filter) =>
    String(params[filter] ?? '')
      .split('|')
      .filter(Boolean);
  const change: Filters['change'] = (changes) =>
    navigation.setParams(
      Object.fromEntries(Object.entries(changes).map(([name, value]) => [name, value || undefined])),
    );
  return {
    params,
    kind,
    sort,
    search: {
      kind,
      sort,
      q: params.q,
      ...Object.fromEntries(LIST_FILTERS.map((filter) => [filter, chosen(filter)])),
      minPriceCents: toCents(params.minPrice),
      maxPriceCents: toCents(params.maxPrice),
    },
    chosen,
    change,
    toggle(filter, value) {
      const values = chosen(filter);
      const next = values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
      change({ [filter]: next.join('|') });
    },
    clear: () => change({ style: '', colorFamily: '', size: '', brand: '', minPrice: '', maxPrice: '' }),
  };
}
