import assert from "node:assert/strict";
import { test } from "node:test";
import { colourIn } from "../colour.js";
import { styleFit } from "../styleFit.js";

test("19.4 EBC is inside 6–14 SRM in both units", () => {
  for (const unit of ["EBC", "SRM"]) {
    const [value, ...range] = [19.4 / 1.97, 6, 14].map((srm) =>
      colourIn(unit, srm),
    );
    assert.equal(styleFit(value, range, 1).verdict, "inside");
  }
});

test("a figure is judged as displayed", () => {
  const verdictOf = (og) => styleFit(og, [1.045, 1.06], 3).verdict;
  assert.deepEqual([1.0444, 1.0445, 1.0604, 1.0605, null].map(verdictOf), [
    "below",
    "inside",
    "inside",
    "above",
    null,
  ]);
});

test("the marker stays on the bar, and clear of the range when outside it", () => {
  const positionOf = (ibu) => styleFit(ibu, [30, 50], 1).position;
  assert.deepEqual(
    [0, 30, 40, 50, 900].map(positionOf),
    [0, 0.25, 0.5, 0.75, 1],
  );
  assert.ok(positionOf(50.1) > 0.77);
});
