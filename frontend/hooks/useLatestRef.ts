import { useLayoutEffect, useRef, type RefObject } from 'react';

/**
 * Lets an effect read the latest `value` without depending on it. React 19.2's `useEffectEvent`
 * is not an alternative: it keeps its first callback inside `memo` components.
 */
export function useLatestRef<Value>(value: Value): RefObject<Value> {
  const valueRef = useRef(value);
  useLayoutEffect(() => {
    valueRef.current = value;
  });
  return valueRef;
}
