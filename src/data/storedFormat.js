import { LIMITS, isWithin } from "../constants/limits.js";
import { DEFAULT_BRIX_FACTOR } from "../domain/brewDay/instruments.js";
import {
  isEquipment,
  isHistoryEntry,
  isObject,
  isRecipe,
} from "./recordShapes.js";

const FORMAT_VERSION = 1;

const openList = (isSound) => (list) => {
  if (!Array.isArray(list)) return null;
  const opened = { data: [], damaged: [] };
  const ids = new Set();
  for (const record of list) {
    // Deleting a record would also delete a twin that shared its id.
    const opens = isSound(record) && !ids.has(record.id);
    if (opens && record.id !== undefined) ids.add(record.id);
    (opens ? opened.data : opened.damaged).push(record);
  }
  return opened;
};

function openSettings(settings) {
  if (!isObject(settings)) return null;
  const { colourUnit, brixFactor } = settings;
  const data = {
    ...settings,
    colourUnit: colourUnit === "SRM" ? "SRM" : "EBC",
    brixFactor: isWithin(brixFactor, LIMITS.brixFactor)
      ? brixFactor
      : DEFAULT_BRIX_FACTOR,
  };
  return { data, damaged: [] };
}

// In writing order: a profile goes before the recipe that uses it.
const FORMATS = {
  equipment: { open: openList(isEquipment), empty: [] },
  recipes: { open: openList(isRecipe), empty: [] },
  settings: { open: openSettings, empty: {} },
  history: { open: openList(isHistoryEntry), empty: [] },
};

export const COLLECTIONS = Object.keys(FORMATS);

export const storageKey = (collection) => `mosteiro:${collection}`;

/** `{ data, damaged }`, or `{ fault }`: "garbled" or "newerFormat". */
export function decode(collection, text) {
  const { open, empty } = FORMATS[collection];
  if (text === null) return open(empty);

  let stored;
  try {
    stored = JSON.parse(text);
  } catch {
    return { fault: "garbled" };
  }
  if (stored?.version > FORMAT_VERSION) return { fault: "newerFormat" };
  return (
    (stored?.version === FORMAT_VERSION && open(stored.data)) || {
      fault: "garbled",
    }
  );
}

// Records never change in place, so an autosave encodes only the edited one.
const encodedRecords = new WeakMap();
const utf8 = new TextEncoder();

function encodeValue(value) {
  const text = JSON.stringify(value);
  return { text, bytes: utf8.encode(text).length };
}

function encodeRecord(record) {
  if (!encodedRecords.has(record))
    encodedRecords.set(record, encodeValue(record));
  return encodedRecords.get(record);
}

/** The text to store and its size. Damaged records go back as they came. */
export function encode({ data, damaged }) {
  if (!Array.isArray(data))
    return encodeValue({ version: FORMAT_VERSION, data });

  const parts = [...data.map(encodeRecord), ...damaged.map(encodeValue)];
  const list = parts.map((part) => part.text).join(",");
  const text = `{"version":${FORMAT_VERSION},"data":[${list}]}`;
  const bytesBeyondAscii = parts.reduce(
    (sum, part) => sum + part.bytes - part.text.length,
    0,
  );
  return { text, bytes: text.length + bytesBeyondAscii };
}
