export const READING_NAMES = {
  preBoilL: "Volume pré-fervura",
  preBoilSG: "Densidade pré-fervura",
  postBoilL: "Volume pós-fervura",
  postBoilSG: "Densidade pós-fervura",
  fermenterL: "Volume no fermentador",
  measuredFG: "FG medida",
};

/** "volume pré-fervura e FG medida" */
export const listReadings = (fields) =>
  fields
    .map((field) =>
      READING_NAMES[field].replace(/^[A-Z][a-z]/, (start) =>
        start.toLowerCase(),
      ),
    )
    .join(" e ");
