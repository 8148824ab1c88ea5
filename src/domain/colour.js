import SRM_COLOURS from "../../assets/data/srm-colours.json" with { type: "json" };
import { clamp } from "../utils/rounding.js";

const EBC_PER_SRM = 1.97;
const POUNDS_PER_KG = 2.2046;
const LITRES_PER_GALLON = 3.785;

// Morey: SRM = 1.4922 × MCU^0.6859.
const MOREY_FACTOR = 1.4922;
const MOREY_EXPONENT = 0.6859;

export const ebcFromSrm = (srm) => srm * EBC_PER_SRM;
export const srmFromEbc = (ebc) => ebc / EBC_PER_SRM;

export const maltColourUnits = ({ kg, ebc }, batchL) =>
  (kg * POUNDS_PER_KG * srmFromEbc(ebc)) / (batchL / LITRES_PER_GALLON);

export const srmFromMcu = (mcu) => MOREY_FACTOR * mcu ** MOREY_EXPONENT;
export const mcuFromSrm = (srm) => (srm / MOREY_FACTOR) ** (1 / MOREY_EXPONENT);

/** A colour in the brewer's unit, "EBC" or "SRM". */
export const colourIn = (unit, srm) =>
  unit === "EBC" && srm !== null ? ebcFromSrm(srm) : srm;

export const otherColourUnit = (unit) => (unit === "EBC" ? "SRM" : "EBC");

/** The table starts at SRM 1. */
export const swatchHex = (srm) =>
  SRM_COLOURS[clamp(Math.round(srm), 1, SRM_COLOURS.length) - 1];
