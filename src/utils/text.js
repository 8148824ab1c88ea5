/** Text as search compares it: no case, accents or odd spaces. */
export const foldText = (text) =>
  text
    .normalize("NFKD")
    .replace(/[\u0300-\u036f]/g, "")
    .replace(/\s+/g, " ")
    .trim()
    .toLowerCase();

/** Folds each item's text once, and returns a search for all words of a query. */
export function searchOver(items, textOf) {
  let folded;
  return (query) => {
    const words = foldText(query).split(" ").filter(Boolean);
    if (words.length === 0) return items;
    folded ??= items.map((item) => foldText(textOf(item)));
    return items.filter((_, index) =>
      words.every((word) => folded[index].includes(word)),
    );
  };
}

/** A pasted name on one line, with its accents composed. */
export const tidyName = (text) =>
  text
    .normalize("NFC")
    .replace(/[\u0000-\u001f\u007f]+/g, " ")
    .trim();
