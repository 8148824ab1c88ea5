import AppText from "./AppText.js";

/** A field's error, or else its line of help. */
export default function FieldMessage({ error, help }) {
  if (error)
    return (
      <AppText key="error" role="alert" size="detail" tone="error">
        {error}
      </AppText>
    );
  return help ? (
    <AppText size="detail" tone="quiet">
      {help}
    </AppText>
  ) : null;
}
