/** Returns an element of values: the upper of the two middle ones if the count is even. */
export function getMedian(values: number[]): number {
  return values.toSorted((a, b) => a - b)[Math.floor(values.length / 2)];
}
