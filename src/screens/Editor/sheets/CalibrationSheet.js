import { useMemo, useState } from "react";
import { useWatch } from "react-hook-form";
import { View } from "react-native";
import FormField from "../../../components/FormField.js";
import FormPills from "../../../components/FormPills.js";
import RecalculationNotice from "../../../components/RecalculationNotice.js";
import Sheet from "../../../components/Sheet.js";
import { showToast } from "../../../components/Toasts.js";
import { EQUIPMENT_LABELS } from "../../../constants/labels.js";
import { LIMITS } from "../../../constants/limits.js";
import { calibration } from "../../../domain/brewDay/calibration.js";
import { calibrationSchema } from "../../../domain/formSchemas.js";
import { derivedName } from "../../../domain/records.js";
import { useCollection, useStores } from "../../../hooks/useStores.js";
import { useTextForm } from "../../../hooks/useTextForm.js";
import {
  selectEquipment,
  selectRecipe,
} from "../../../stores/editorSelectors.js";
import { formatNumber, withUnit } from "../../../utils/format.js";
import { useDraft, useEditor, useEditorActions } from "../session.js";
import BeforeAndAfter from "./BeforeAndAfter.js";

const CALIBRATED = ["efficiencyPct", "boilOffLph", "deadSpaceL"];

const DESTINATIONS = [
  [true, "Novo equipamento"],
  [false, "Atualizar o atual"],
];

const figureText = (profile, field) =>
  withUnit(formatNumber(profile[field]), LIMITS[field].unit);

/** Turns this brew's readings into a profile, new by default so that no recipe moves. */
export default function CalibrationSheet() {
  const stores = useStores();
  const recipe = useEditor(selectRecipe);
  const present = useEditor(selectEquipment);
  const profiles = useCollection("equipment");
  const { closeSheet, updateProfile } = useEditorActions();
  const [measured] = useState(() => calibration(recipe, present));
  const calibrated = useMemo(
    () => ({ ...present, ...measured }),
    [present, measured],
  );

  const { form, isDirty } = useTextForm(calibrationSchema, {
    savesAsNew: true,
    name: derivedName(present.name, "calibrado", profiles),
  });
  const savesAsNew = useWatch({ control: form.control, name: "savesAsNew" });
  useDraft(
    useMemo(
      () => (savesAsNew ? null : { recipe, equipment: calibrated }),
      [savesAsNew, recipe, calibrated],
    ),
  );

  function save({ name }) {
    if (savesAsNew) {
      stores.equipment
        .getState()
        .save({ ...calibrated, id: stores.newId(), name });
      showToast("Equipamento criado", "Escolha-o na próxima receita.");
    } else {
      updateProfile(calibrated);
      showToast(
        "Equipamento atualizado",
        "As receitas dele foram recalculadas.",
      );
    }
    closeSheet();
  }

  return (
    <Sheet
      title="Calibrar equipamento"
      isDirty={isDirty}
      onConfirm={form.handleSubmit(save)}
      onCancel={closeSheet}
    >
      <View>
        {CALIBRATED.map((field) => (
          <BeforeAndAfter
            key={field}
            name={
              EQUIPMENT_LABELS[field] +
              (field in measured ? "" : " (sem medida)")
            }
            before={figureText(present, field)}
            after={figureText(calibrated, field)}
          />
        ))}
      </View>
      <FormPills
        form={form}
        name="savesAsNew"
        label="Onde guardar"
        options={DESTINATIONS}
      />
      {savesAsNew ? (
        <FormField
          form={form}
          name="name"
          label="Nome do equipamento"
          help="Nenhuma receita muda."
        />
      ) : (
        <RecalculationNotice equipmentId={present.id} />
      )}
    </Sheet>
  );
}
