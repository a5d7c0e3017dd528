import { type RefObject, useEffect, useRef } from 'react';

/** For work that outlasts a render, and must finish on the state as it is then. */
export function useLatest<Value>(value: Value): RefObject<Value> {
  const latest = useRef(value);
  useEffect(() => {
    latest.current = value;
  });
  return latest;
}
