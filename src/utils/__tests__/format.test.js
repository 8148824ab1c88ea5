import assert from "node:assert/strict";
import { test } from "node:test";
import {
  formatChange,
  formatGravity,
  formatLitres,
  formatNumber,
  formatPercent,
  formatTyped,
} from "../format.js";

test("figures take a decimal comma and no thousands mark; gravity keeps its point", () => {
  assert.equal(formatPercent(4.9875), "5,0%");
  assert.equal(formatNumber(0.5, 2), "0,50");
  assert.equal(formatLitres(1200), "1200,0 L");
  assert.equal(formatGravity(1.04608), "1.046");
});

test("halves round up, even those that a float holds just below", () => {
  assert.deepEqual(
    [86.25, 78.75, 0.15].map((n) => formatNumber(n)),
    ["86,3", "78,8", "0,2"],
  );
  assert.equal(formatNumber(1.005, 2), "1,01");
  assert.equal(formatGravity(1.0115), "1.012");
});

test("what can't be computed is a dash, and zero has no sign", () => {
  for (const value of [null, undefined, NaN, Infinity])
    assert.equal(formatPercent(value), "—");
  assert.equal(formatNumber(-0.01), "0,0");
});

test("a typed value is never rounded", () => {
  assert.equal(formatTyped(0.125), "0,125");
  assert.equal(formatTyped(1.05, { isGravity: true }), "1.050");
  assert.equal(formatTyped(1.0485, { isGravity: true }), "1.0485");
  assert.equal(formatTyped(null), "");
});

test("a change is the difference of the figures as displayed", () => {
  assert.equal(formatChange(39.56, 52.64, 1, formatNumber), "+13,0");
  assert.equal(formatChange(1.06, 1.048, 3, formatGravity), "−0.012");
  assert.equal(formatChange(5.01, 5.04, 1, formatNumber), "");
});
