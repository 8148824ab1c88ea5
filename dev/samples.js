import { brewLog, hop, malt, profile, recipe } from "./records.js";

export const SAMPLES = {
  equipment: [
    profile(),
    profile({
      id: "biab",
      name: "BIAB 15 L",
      efficiencyPct: 68,
      boilOffLph: 2,
      deadSpaceL: 0.5,
      fermenterLossL: 0.5,
      grainAbsLpkg: 0.6,
    }),
  ],
  recipes: [
    recipe("APA do Quintal", {
      styleId: "18B",
      fermentables: [
        malt("Pale Ale", 4, 80, 6),
        malt("Munique", 0.5, 78, 20),
        malt("Caramelo 120", 0.25, 74, 120),
      ],
      hops: [
        hop("Magnum", 18, 12, "boil", 60),
        hop("Cascade", 30, 6.5, "late", 10, { tempC: 95 }),
        hop("Citra", 50, 12, "whirlpool", 20, { tempC: 80 }),
        hop("Mosaic", 60, 12, "dryhop", 0),
      ],
      yeast: { name: "Ale americana", attenuationPct: 78 },
      brewLog: brewLog({ preBoilL: 27, preBoilSG: 1.042 }),
    }),
    recipe("Pilsen de Domingo", {
      styleId: "5D",
      batchL: 40,
      fermentables: [malt("Pilsen", 8.1, 80.5, 3.5)],
      hops: [
        hop("Magnum", 40, 12, "boil", 60),
        hop("Saaz", 40, 3.5, "boil", 10),
      ],
      yeast: { name: "Lager alemã", attenuationPct: 80 },
    }),
    recipe("Stout de Inverno", {
      styleId: "16B",
      fermentables: [
        malt("Pale Ale", 4.1, 80, 6),
        malt("Aveia em flocos", 0.6, 70, 3, { type: "adjunct" }),
        malt("Chocolate", 0.3, 70, 900),
        malt("Cevada torrada", 0.2, 65, 1100),
      ],
      hops: [hop("East Kent Goldings", 55, 5.5, "boil", 60)],
      yeast: { name: "Ale inglesa", attenuationPct: 73 },
    }),
    recipe("Catharina de Maracujá", {
      styleId: "X4",
      equipmentId: "biab",
      batchL: 10,
      boilMin: 30,
      fermentables: [
        malt("Pilsen", 1, 80.5, 3.5),
        malt("Trigo", 0.9, 82, 4),
        malt("Polpa de maracujá", 1, 10, 8, {
          type: "adjunct",
          mashed: false,
          fermentability: "full",
        }),
      ],
      hops: [hop("Magnum", 3, 12, "boil", 30)],
      yeast: { name: "Ale americana", attenuationPct: 81 },
    }),
  ],
};
