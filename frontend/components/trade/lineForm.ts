import type { LineInput } from '@tonnebook/shared/lineInput';
import type { UseFormReturn } from 'react-hook-form';
import type { LiveMarketData } from '../../hooks/useMarketData';

export type LineFormValues = { lines: LineInput[] };

export type LineFormProps<Values extends LineFormValues> = {
  methods: UseFormReturn<Values>;
  /** From `useMarketData`, in the form's currency. */
  market: LiveMarketData;
};

export type LineProps = {
  methods: UseFormReturn<LineFormValues>;
  index: number;
  market: LiveMarketData;
};

/** react-hook-form's types are invariant in the form's values, so a wider form needs a cast. */
export function narrowToLineForm<Values extends LineFormValues>(
  methods: UseFormReturn<Values>,
): UseFormReturn<LineFormValues> {
  return methods as unknown as UseFormReturn<LineFormValues>;
}
