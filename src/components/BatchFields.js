import { useWatch } from "react-hook-form";
import { NEW_PROFILE } from "../domain/formSchemas.js";
import { useCollection } from "../hooks/useStores.js";
import Columns from "./Columns.js";
import EquipmentFields from "./EquipmentFields.js";
import FormField from "./FormField.js";
import FormPills from "./FormPills.js";
import Notice from "./Notice.js";

/** A recipe's batch size, boil time and profile, which can be created on the spot. `children` follow the batch size. */
export default function BatchFields({ form, children }) {
  const profiles = useCollection("equipment");
  const equipmentId = useWatch({ control: form.control, name: "equipmentId" });
  return (
    <>
      <Columns>
        <FormField
          form={form}
          name="batchL"
          label="Volume do lote"
          help="O que sai do fermentador."
        />
        <FormField
          form={form}
          name="boilMin"
          label="Tempo de fervura"
          help="Comum: 60 min."
        />
      </Columns>
      {children}
      {profiles.length > 0 && (
        <FormPills
          form={form}
          name="equipmentId"
          label="Equipamento"
          options={[
            ...profiles.map(({ id, name }) => [id, name]),
            [NEW_PROFILE, "Novo equipamento"],
          ]}
        />
      )}
      {equipmentId === NEW_PROFILE && (
        <>
          <Notice
            title="Descreva sua panela."
            text="Os números abaixo são típicos para 20 L: basta dar um nome e ajustar depois."
          />
          <EquipmentFields form={form} prefix="profile." />
        </>
      )}
    </>
  );
}
