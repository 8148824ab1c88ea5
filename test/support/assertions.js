import assert from "node:assert/strict";

/** `actual` rounds to `printed`, a figure as a table prints it: "1.046". */
export function assertRoundsTo(actual, printed) {
  const decimals = printed.split(".")[1]?.length ?? 0;
  const isNear =
    Math.abs(actual - Number(printed)) <= 0.5 / 10 ** decimals + 1e-9;
  assert.ok(
    typeof actual === "number" && isNear,
    `${actual} is not ${printed}`,
  );
}

/** Equal but for float noise. */
export function assertClose(actual, expected, relative = 1e-7) {
  const isNear =
    Math.abs(actual - expected) <= relative * Math.max(1, Math.abs(expected));
  assert.ok(
    typeof actual === "number" && isNear,
    `${actual} is not ${expected}`,
  );
}
