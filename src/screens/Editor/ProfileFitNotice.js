import Notice from "../../components/Notice.js";
import { formatPercent } from "../../utils/format.js";

/** Speaks up when a plan would need more extract than its grain holds. */
export default function ProfileFitNotice({ plan }) {
  if (!plan || plan.fitsProfile) return null;
  return (
    <Notice
      tone="amber"
      title="O equipamento não combina com este lote."
      text={`Com essas perdas, a mostura teria de render ${formatPercent(plan.yieldPct)}, acima de 100%. Use um equipamento com perdas ou eficiência menores.`}
    />
  );
}
