import { useSearchParams } from 'react-router';

/** Filters kept in the address, so that Back from an order returns to the same list. Any change leaves its page. */
export function useUrlState(): [
  Record<string, string | undefined>,
  (changes: Record<string, string>) => void,
] {
  const [params, setParams] = useSearchParams();
  const values = Object.fromEntries(params);
  const change = (changes: Record<string, string>): void =>
    setParams(
      Object.entries({ ...values, page: '', ...changes }).filter(([, value]) => value),
      { replace: true },
    );
  return [values, change];
}
