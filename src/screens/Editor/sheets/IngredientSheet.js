import { useEffect, useEffectEvent, useState } from "react";
import FormField from "../../../components/FormField.js";
import IconAction from "../../../components/IconAction.js";
import Sheet from "../../../components/Sheet.js";
import {
  fermentableSchema,
  hopSchema,
  toDraft,
  toFormValues,
  yeastSchema,
} from "../../../domain/formSchemas.js";
import { INGREDIENTS } from "../../../domain/ingredients.js";
import { useStores } from "../../../hooks/useStores.js";
import { useTextForm } from "../../../hooks/useTextForm.js";
import { selectRecipe } from "../../../stores/editorSelectors.js";
import { colours } from "../../../theme.js";
import { useEditor, useEditorActions } from "../session.js";
import FermentableFields from "./FermentableFields.js";
import HopFields from "./HopFields.js";
import ManualFgOffer from "./ManualFgOffer.js";
import Suggestions from "./Suggestions.js";

const YeastFields = ({ form }) => (
  <FormField
    form={form}
    name="attenuationPct"
    label="Atenuação"
    help="Vem no sachê. Ale inglesa: 70 a 75%; americana ou lager: 75 a 82%; saison: 85 a 90%."
  />
);

const FORMS = {
  fermentable: {
    noun: "fermentável",
    example: "Pilsen",
    schema: fermentableSchema,
    Fields: FermentableFields,
  },
  hop: {
    noun: "lúpulo",
    example: "Cascade",
    schema: hopSchema,
    Fields: HopFields,
  },
  yeast: {
    noun: "levedura",
    example: "US-05",
    schema: yeastSchema,
    Fields: YeastFields,
  },
};

/** Adds an ingredient of one `kind`, or edits the one with this `id`. */
export default function IngredientSheet({ kind, id }) {
  const { noun, example, schema, Fields } = FORMS[kind];
  const { find, put, drop, blank, tidy } = INGREDIENTS[kind];
  const { history, newId } = useStores();
  const recipe = useEditor(selectRecipe);
  const { edit, setDraft, applyDraft, closeSheet } = useEditorActions();

  const saved = find(recipe, id);
  const [initial] = useState(() =>
    toFormValues(schema, { id: newId(), ...blank, ...saved }),
  );
  const { form, isDirty } = useTextForm(schema, initial);
  const draftWith = (item) => ({ recipe: put(recipe, tidy(item)) });

  const preview = useEffectEvent((values) => {
    const item = toDraft(schema, values, saved);
    setDraft(item && draftWith(item));
  });
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => preview(values),
      }),
    [form],
  );

  function save(item) {
    history.getState().remember(kind, tidy(item));
    setDraft(draftWith(item));
    applyDraft();
  }

  function remove() {
    edit((current) => drop(current, id));
    closeSheet();
  }

  return (
    <Sheet
      title={`${saved ? "Editar" : "Adicionar"} ${noun}`}
      titleAction={
        saved && (
          <IconAction
            icon="trash-can-outline"
            label="Excluir"
            color={colours.quiet}
            onPress={remove}
          />
        )
      }
      isDirty={isDirty}
      onConfirm={form.handleSubmit(save)}
      onCancel={closeSheet}
    >
      <FormField
        form={form}
        name="name"
        label="Nome"
        placeholder={`Ex.: ${example}`}
        autoFocus={!saved}
      />
      <Suggestions kind={kind} form={form} savedName={saved?.name} />
      <Fields form={form} saved={saved} />
      <ManualFgOffer />
    </Sheet>
  );
}
