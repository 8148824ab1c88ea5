import { recipesUsing } from "../domain/records.js";
import { useCollection } from "../hooks/useStores.js";
import { formatCount } from "../utils/format.js";
import Notice from "./Notice.js";

/** Says how many recipes a change to this profile will move. */
export default function RecalculationNotice({ equipmentId }) {
  const { length } = recipesUsing(useCollection("recipes"), equipmentId);
  if (length === 0) return null;
  const count = formatCount(
    length,
    "receita será recalculada",
    "receitas serão recalculadas",
  );
  return (
    <Notice
      tone="amber"
      text={`${count} com os novos números deste equipamento.`}
    />
  );
}
