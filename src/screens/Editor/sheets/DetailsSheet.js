import { useMemo, useState } from "react";
import { useWatch } from "react-hook-form";
import BatchFields from "../../../components/BatchFields.js";
import FormField from "../../../components/FormField.js";
import Notice from "../../../components/Notice.js";
import Pills from "../../../components/Pills.js";
import Sheet from "../../../components/Sheet.js";
import { LIMITS } from "../../../constants/limits.js";
import { brewPlan } from "../../../domain/brewDay/plan.js";
import {
  equipmentSchema,
  recipeSchema,
  toDraft,
} from "../../../domain/formSchemas.js";
import {
  TYPICAL_EQUIPMENT,
  findById,
  hasReadings,
} from "../../../domain/records.js";
import { weighable } from "../../../domain/targets/amounts.js";
import { scaleRecipe } from "../../../domain/targets/scaling.js";
import { useRecipeForm } from "../../../hooks/useRecipeForm.js";
import { selectRecipe } from "../../../stores/editorSelectors.js";
import ProfileFitNotice from "../ProfileFitNotice.js";
import { useDraft, useEditor, useEditorActions } from "../session.js";
import AmountChanges from "./AmountChanges.js";
import ManualFgOffer from "./ManualFgOffer.js";
import { refusalText } from "./refusalText.js";

const SCALING = [
  [false, "Manter quantidades"],
  [true, "Escalar receita"],
];

function previewDetails(recipe, profiles, values, wantsScaling) {
  const { batchL, boilMin, equipmentId } = toDraft(
    recipeSchema,
    values,
    recipe,
  );
  const present = findById(profiles, recipe.equipmentId);
  const equipment =
    findById(profiles, equipmentId) ??
    toDraft(equipmentSchema, values.profile, TYPICAL_EQUIPMENT);

  const canScale =
    present !== null &&
    recipe.batchL > 0 &&
    recipe.fermentables.length + recipe.hops.length > 0 &&
    (batchL !== recipe.batchL || equipment !== present);
  const { recipe: scaled, refusal } =
    canScale && wantsScaling
      ? scaleRecipe(recipe, present, batchL, equipment)
      : {};
  if (refusal) return { canScale, refusal, draft: null };

  const amounts = scaled ? weighable(scaled, recipe) : recipe;
  return {
    canScale,
    isScaled: Boolean(scaled),
    draft: { recipe: { ...amounts, batchL, boilMin }, equipment },
  };
}

function PreviewedBatchFields({ form }) {
  const recipe = useEditor(selectRecipe);
  const profiles = useEditor((state) => state.profiles);
  const values = useWatch({ control: form.control });
  const [wantsScaling, setWantsScaling] = useState(false);

  const { draft, canScale, isScaled, refusal } = useMemo(
    () => previewDetails(recipe, profiles, values, wantsScaling),
    [recipe, profiles, values, wantsScaling],
  );
  useDraft(draft);

  return (
    <>
      <BatchFields form={form}>
        {canScale && (
          <Pills
            label="Ingredientes"
            hidesLabel
            help={
              wantsScaling
                ? "As quantidades mudam; a OG e o IBU ficam iguais."
                : "Os ingredientes ficam como estão; a OG e o IBU mudam."
            }
            options={SCALING}
            value={wantsScaling}
            onChange={setWantsScaling}
          />
        )}
        {refusal && (
          <Notice
            tone="amber"
            title="Não dá para escalar."
            text={refusalText(refusal, LIMITS.batchL)}
          />
        )}
      </BatchFields>
      <ProfileFitNotice
        plan={draft && brewPlan(draft.recipe, draft.equipment)}
      />
      {isScaled && hasReadings(recipe.brewLog) && (
        <Notice text="As leituras da brassagem são do lote anterior. Para manter os resultados delas, escale uma cópia da receita." />
      )}
      <ManualFgOffer />
      {isScaled && (
        <AmountChanges
          original={recipe}
          solved={draft.recipe}
          lists={["fermentables", "hops"]}
        />
      )}
    </>
  );
}

/** The recipe's name, batch, boil and profile; a new batch or profile may scale the amounts. */
export default function DetailsSheet() {
  const { name, batchL, boilMin, equipmentId } = useEditor(selectRecipe);
  const hasDraft = useEditor((state) => state.draft !== null);
  const { applyDraft, closeSheet } = useEditorActions();
  const { form, isDirty, settleProfile } = useRecipeForm({
    name,
    batchL,
    boilMin,
    equipmentId,
  });

  return (
    <Sheet
      title="Dados da receita"
      isDirty={isDirty}
      canConfirm={hasDraft}
      onConfirm={form.handleSubmit((details) =>
        applyDraft(settleProfile(details)),
      )}
      onCancel={closeSheet}
    >
      <FormField form={form} name="name" label="Nome da receita" />
      <PreviewedBatchFields form={form} />
    </Sheet>
  );
}
