import EquipmentFields from "../../components/EquipmentFields.js";
import RecalculationNotice from "../../components/RecalculationNotice.js";
import Screen from "../../components/Screen.js";
import Sheet from "../../components/Sheet.js";
import { equipmentSchema, toFormValues } from "../../domain/formSchemas.js";
import { TYPICAL_EQUIPMENT, findById } from "../../domain/records.js";
import { useCollection, useStores } from "../../hooks/useStores.js";
import { useTextForm } from "../../hooks/useTextForm.js";

export default function EquipmentFormScreen({ navigation, route }) {
  const { equipment } = useStores();
  const saved = findById(useCollection("equipment"), route.params.equipmentId);
  const { form, isDirty } = useTextForm(
    equipmentSchema,
    toFormValues(equipmentSchema, saved ?? TYPICAL_EQUIPMENT),
  );
  const close = () => navigation.popToTop();

  function save(profile) {
    equipment.getState().save(profile);
    close();
  }

  return (
    <Screen>
      <Sheet
        title={saved ? "Editar equipamento" : "Novo equipamento"}
        isDirty={isDirty}
        onConfirm={form.handleSubmit(save)}
        onCancel={close}
      >
        {saved && <RecalculationNotice equipmentId={saved.id} />}
        <EquipmentFields form={form} />
      </Sheet>
    </Screen>
  );
}
