/** One choice of a list, a segmented control or a select field. */
export interface Option<Value> {
  value: Value;
  label: string;
  detail?: string;
  color?: string;
}
