import { useWatch } from "react-hook-form";
import Columns from "../../../components/Columns.js";
import FormField from "../../../components/FormField.js";
import FormPills from "../../../components/FormPills.js";
import { FERMENTABLE_TYPES } from "../../../constants/labels.js";
import { canMarkFermentability } from "../../../domain/fermentation.js";

const BY_TYPE = {
  grain: {
    potential: "Base 80, caramelo 75, torrado 70.",
    colour: "Pilsen 4, Munique 20, caramelo 120, torrado 1200.",
    unmashed: "Em infusão",
  },
  extract: {
    potential: "Seco 95, líquido 78.",
    colour: "Claro 8, âmbar 20, escuro 60.",
  },
  sugar: {
    potential: "Cristal 100, mel 75, lactose 76.",
    colour: "Cristal 0, mel 4, mascavo 30.",
  },
  adjunct: {
    potential: "Aveia 70, milho 80, fruta 10.",
    colour: "Flocos 2 a 4, fruta clara 5.",
    unmashed: "No fermentador",
  },
};

const FERMENTABILITY = [
  [null, "Como o malte"],
  ["full", "Fermenta tudo"],
  ["none", "Não fermenta"],
];

export default function FermentableFields({ form }) {
  const type = useWatch({ control: form.control, name: "type" });
  const { potential, colour, unmashed } = BY_TYPE[type];
  return (
    <>
      <FormPills
        form={form}
        name="type"
        label="Tipo"
        hidesLabel
        options={Object.entries(FERMENTABLE_TYPES)}
        // A former sugar is "not mashed", which would quietly make a steeped malt.
        onChoose={() => unmashed || form.setValue("mashed", true)}
      />
      <FormField form={form} name="kg" label="Quantidade" />
      <Columns>
        <FormField
          form={form}
          name="potentialPct"
          label="Potencial"
          help={potential}
        />
        <FormField form={form} name="ebc" label="Cor" help={colour} />
      </Columns>
      {unmashed && (
        <FormPills
          form={form}
          name="mashed"
          label="Onde entra"
          options={[
            [true, "Na mostura"],
            [false, unmashed],
          ]}
        />
      )}
      {canMarkFermentability({ type }) && (
        <FormPills
          form={form}
          name="fermentability"
          label="Fermentação"
          help="Açúcar e mel fermentam por inteiro; a lactose fica na cerveja."
          options={FERMENTABILITY}
        />
      )}
    </>
  );
}
