/** One choice of a picker, a segmented control or an option sheet. */
export interface Option<Value> {
  value: Value;
  label: string;
}
