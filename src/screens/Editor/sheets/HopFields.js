import { useWatch } from "react-hook-form";
import Columns from "../../../components/Columns.js";
import FormField from "../../../components/FormField.js";
import FormPills from "../../../components/FormPills.js";
import TextAction from "../../../components/TextAction.js";
import { HOP_FORMS, HOP_USES } from "../../../constants/labels.js";
import {
  ASSUMED_STAND_C,
  isFlameOff,
  isKettleHop,
} from "../../../domain/bitterness.js";
import { TYPICAL_HOP_MINUTES } from "../../../domain/ingredients.js";
import { findById } from "../../../domain/records.js";
import { gramsKeepingIbu } from "../../../domain/targets/hopTargets.js";
import { selectPreview } from "../../../stores/editorSelectors.js";
import { formatTyped } from "../../../utils/format.js";
import { useEditor } from "../session.js";
import HopChart from "./HopChart.js";

const USE_HELP = {
  boil: "Com o fogo aceso. O tempo conta até o fim da fervura.",
  late: "Com o fogo já apagado. Se ainda ferve por 10 min, é “Fervura”.",
  whirlpool: "No redemoinho, enquanto o mosto esfria.",
  dryhop: "No fermentador: só aroma, sem amargor.",
};

/** For a new bag with another alpha: the grams that give the IBU of the saved hop. */
function KeepIbuOffer({ form, saved }) {
  const offered = useEditor((state) => {
    const edited =
      findById(selectPreview(state).recipe.hops, saved.id) ?? saved;
    const grams = gramsKeepingIbu(saved, edited);
    return edited.alphaPct === saved.alphaPct || grams === edited.grams
      ? ""
      : formatTyped(grams);
  });
  if (offered === "") return null;
  return (
    <TextAction
      label={`Usar ${offered} g para manter o IBU`}
      onPress={() =>
        form.setValue("grams", offered, {
          shouldDirty: true,
          shouldValidate: true,
        })
      }
    />
  );
}

export default function HopFields({ form, saved }) {
  const use = useWatch({ control: form.control, name: "use" });
  const inKettle = isKettleHop({ use });
  const flameOff = isFlameOff({ use });

  // A time that the brewer chose stays; one that we suggested follows the use.
  function suggestMinutes(nextUse) {
    const isOurs =
      !(saved && isKettleHop(saved)) &&
      form.getValues("minutes") === formatTyped(TYPICAL_HOP_MINUTES[use]);
    if (isOurs)
      form.setValue("minutes", formatTyped(TYPICAL_HOP_MINUTES[nextUse]));
  }

  return (
    <>
      <FormPills
        form={form}
        name="use"
        label="Uso"
        hidesLabel
        help={USE_HELP[use]}
        options={Object.entries(HOP_USES)}
        onChoose={suggestMinutes}
      />
      <Columns>
        <FormField form={form} name="grams" label="Quantidade" />
        <FormField
          form={form}
          name="alphaPct"
          label="Alfa-ácido"
          help="No pacote; de 3 a 16%."
        />
      </Columns>
      {saved && inKettle && <KeepIbuOffer form={form} saved={saved} />}
      {inKettle && (
        <>
          <Columns>
            <FormField
              form={form}
              name="minutes"
              label={flameOff ? "Tempo de repouso" : "Tempo de fervura"}
            />
            {flameOff && (
              <FormField
                form={form}
                name="tempC"
                label="Temperatura"
                placeholder={String(ASSUMED_STAND_C)}
                help={`Em branco, vale ${ASSUMED_STAND_C} °C.`}
              />
            )}
          </Columns>
          <HopChart hopId={form.getValues("id")} />
        </>
      )}
      <FormPills
        form={form}
        name="form"
        label="Forma"
        options={Object.entries(HOP_FORMS)}
      />
    </>
  );
}
