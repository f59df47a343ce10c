import type { ReactNode } from 'react';

/** One bar, column or slice of a chart. */
export interface Bar {
  name: string;
  /** Sets the length. */
  value: number;
  /** The figure beside the bar; `value` when omitted. */
  valueLabel?: string;
  /** The bar of the catches for which the attribute is unknown. */
  isUnknown: boolean;
  /** True for the one largest bar; a tie has none. */
  isLeading: boolean;
  picture?: ReactNode;
  /** Opens the bar's catches. */
  onPress: () => void;
}

export function describeBar({ name, value, valueLabel }: Bar): string {
  return `${name}: ${valueLabel ?? value}`;
}
