import { yupResolver } from "@hookform/resolvers/yup";
import { useMemo } from "react";
import { useForm } from "react-hook-form";

/** A form whose fields hold text; `handleSubmit` gets the parsed record. */
export function useTextForm(schema, defaultValues) {
  const {
    control,
    getValues,
    setValue,
    setFocus,
    handleSubmit,
    subscribe,
    formState,
  } = useForm({
    defaultValues,
    resolver: yupResolver(schema),
    mode: "onChange",
  });
  const { isDirty } = formState;

  const form = useMemo(
    () => ({
      schema,
      control,
      getValues,
      setValue,
      setFocus,
      handleSubmit,
      subscribe,
    }),
    [schema, control, getValues, setValue, setFocus, handleSubmit, subscribe],
  );
  return { form, isDirty };
}
