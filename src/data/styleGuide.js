import STYLES from "../../assets/data/styles.json" with { type: "json" };
import { searchOver } from "../utils/text.js";

const BY_ID = new Map(STYLES.map((style) => [style.id, style]));

/** Null for no style, and for an id that this guide doesn't have. */
export const findStyle = (id) => BY_ID.get(id) ?? null;

export const styleTitle = ({ code, namePt }) => `${code} ${namePt}`;

export const categoryTitle = ({ categoryNo, category }) =>
  categoryNo ? `${categoryNo}. ${category}` : category;

// What Brazilian brewers also call these styles.
const NICKNAMES = {
  "1B": "pilsen",
  "2A": "pilsen",
  "3B": "pilsen pilsner",
  "5D": "pilsen pilsner",
  "11C": "esb",
  "18B": "apa",
  "20C": "ris russian",
  "21B-new-england": "neipa",
};

export const searchStyles = searchOver(STYLES, (style) =>
  [
    style.code,
    style.namePt,
    style.nameEn,
    style.category,
    NICKNAMES[style.id],
  ].join(" "),
);
