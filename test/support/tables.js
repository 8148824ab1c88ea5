import { readFileSync } from "node:fs";

/** The rows of a tab-separated file in test/fixtures, its header first. */
export const readTable = (name) =>
  readFileSync(new URL(`../fixtures/${name}`, import.meta.url), "utf8")
    .trim()
    .split(/\r?\n/)
    .map((line) => line.split("\t"));
