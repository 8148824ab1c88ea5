import { bignessFactor, hopIbu } from "./bitterness.js";

const SEGMENTS = 24;
const SHORTEST_AXIS_MIN = 60;
const AXIS_STEP_MIN = 30;

/** One addition's IBU at even steps of time, as it is used and if it boiled. */
export function hopCurve(hop, og, batchL) {
  const axisMin = Math.max(
    SHORTEST_AXIS_MIN,
    Math.ceil(hop.minutes / AXIS_STEP_MIN) * AXIS_STEP_MIN,
  );
  const bigness = bignessFactor(og);
  const sample = (use) =>
    Array.from({ length: SEGMENTS + 1 }, (_, step) => {
      const minutes = (axisMin * step) / SEGMENTS;
      return hopIbu({ ...hop, use, minutes }, bigness, batchL);
    });
  return {
    axisMin,
    ibus: sample(hop.use),
    boilingIbus: sample("boil"),
    ibu: hopIbu(hop, bigness, batchL),
    boilingIbu: hopIbu({ ...hop, use: "boil" }, bigness, batchL),
  };
}
