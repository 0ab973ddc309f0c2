const MAX_SECTION_COUNT = 4;
const STEP_MULTIPLES = [1, 2, 5];

export interface AxisScale {
  min: number;
  step: number;
  sectionCount: number;
}

/** Returns an axis with round, whole labels that contains `values`, which must not be empty. */
export function calculateAxisScale(values: readonly number[]): AxisScale {
  const lowest = Math.min(...values);
  const highest = Math.max(...values);
  if (!Number.isFinite(highest - lowest)) {
    throw new RangeError(`values must be finite and not empty, received [${values.join()}]`);
  }
  if (highest - lowest < 1) {
    // A flat line runs through the middle of the chart.
    return { min: Math.max(0, Math.round((lowest + highest) / 2) - 1), step: 1, sectionCount: 2 };
  }
  for (let magnitude = 1; ; magnitude *= 10) {
    for (const step of STEP_MULTIPLES.map((multiple) => multiple * magnitude)) {
      // One step below a lowest value that is itself round keeps the line off the bottom edge.
      const min = Math.max(0, Math.ceil(lowest / step) - 1) * step;
      const sectionCount = Math.max(2, Math.ceil((highest - min) / step));
      if (sectionCount <= MAX_SECTION_COUNT) return { min, step, sectionCount };
    }
  }
}
