import type {AxisOrders, ValuePair} from './axes';

/** The coordinate pair of one line, before the axis order is applied. */
export interface CoordinateRow {
  label?: string;
  pair: ValuePair;
  /** The index in the line at which the pair starts. */
  offset: number;
  /** Set when the line names its own axes, which outranks a header. */
  axisOrders?: AxisOrders;
  /** Set for unmarked values with at most three decimals, like a height and a side length. */
  canBeLengths?: boolean;
}
