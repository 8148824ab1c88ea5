import { EQUIPMENT_LABELS } from "../constants/labels.js";
import FormField from "./FormField.js";

const HELP = {
  efficiencyPct:
    "Quanto do potencial do malte chega à cerveja. Comum: 65 a 75%.",
  boilOffLph: "O que a fervura leva em uma hora. Comum: 3 a 4 L.",
  deadSpaceL: "O mosto que fica no fundo da panela. Comum: 1 a 2 L.",
  fermenterLossL: "A cerveja que fica com a levedura. Comum: 1 L.",
  grainAbsLpkg: "A água que o bagaço retém. Comum: 1; espremendo o saco, 0,6.",
  mashRatioLpkg: "Litros de água por quilo de malte. Comum: 2,5 a 3,5.",
  hopAbsLpkg: "O mosto que o lúpulo da panela retém. Comum: 5 a 10.",
};

/** A profile's fields, on their own or under `prefix` inside a recipe's form. */
export default function EquipmentFields({ form, prefix = "" }) {
  return (
    <>
      <FormField
        form={form}
        name={`${prefix}name`}
        label="Nome do equipamento"
        placeholder="Ex.: Panela 30 L"
      />
      {Object.entries(EQUIPMENT_LABELS).map(([field, label]) => (
        <FormField
          key={field}
          form={form}
          name={prefix + field}
          label={label}
          help={HELP[field]}
        />
      ))}
    </>
  );
}
