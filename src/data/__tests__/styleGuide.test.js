import assert from "node:assert/strict";
import { test } from "node:test";
import { findStyle, searchStyles } from "../styleGuide.js";

const STYLES = searchStyles("");
const SECTIONS = [
  "aroma",
  "aparencia",
  "sabor",
  "sensacao",
  "impressao",
  "comentarios",
];
const sentencesOf = (text) => text.split(/(?<=[.!?])\s+/);
const idsFound = (query) => searchStyles(query).map(({ id }) => id);

test("the guide has 127 styles: 7 provisional, 20 without ranges", () => {
  assert.equal(new Set(STYLES.map(({ id }) => id)).size, 127);
  assert.equal(STYLES.filter(({ provisional }) => provisional).length, 7);
  assert.equal(STYLES.filter(({ og }) => og === null).length, 20);
});

test("every style has its names, six sections, and all five ranges or none", () => {
  for (const style of STYLES) {
    assert.ok(
      style.code && style.category && style.namePt && style.nameEn,
      style.id,
    );
    for (const section of SECTIONS) {
      assert.ok(
        [2, 3].includes(sentencesOf(style.sections[section]).length),
        `${style.id} ${section}`,
      );
    }
    for (const range of [style.og, style.fg, style.ibu, style.srm, style.abv]) {
      assert.ok(style.og ? range[0] < range[1] : range === null, style.id);
    }
  }
});

test("no sentence serves two styles, and each category stands together", () => {
  const sentences = STYLES.flatMap(({ sections }) =>
    Object.values(sections).flatMap(sentencesOf),
  );
  assert.equal(new Set(sentences).size, sentences.length);
  const runs = STYLES.filter(
    ({ category }, index) => category !== STYLES[index - 1]?.category,
  );
  assert.equal(runs.length, 34 + 1);
});

test("search finds code, either name and category, blind to case and accents", () => {
  assert.deepEqual(idsFound("21a"), ["21A"]);
  assert.deepEqual(idsFound("neipa"), ["21B-new-england"]);
  assert.deepEqual(idsFound("kolsch"), ["5B"]);
  assert.deepEqual(idsFound(" CATHARINA "), ["X4"]);
  assert.deepEqual(idsFound("trigo alemas"), ["10A", "10B", "10C"]);
  assert.deepEqual(idsFound("wood-aged"), ["33A", "33B"]);
  assert.ok(
    ["12C", "21A", "21B-new-england", "22A"].every((id) =>
      idsFound("ipa").includes(id),
    ),
  );
  assert.deepEqual(idsFound(".*"), []);
});

test("an unknown id is no style", () => {
  assert.equal(findStyle("99Z"), null);
});
