import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";
import AppText from "./AppText.js";

/** A field's error and its line of help, which is needed most just then. */
export default function FieldMessage({ error, help }) {
  // Only a browser reads an alert out by itself.
  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(error);
  }, [error]);

  return (
    <>
      {error ? (
        <AppText role="alert" size="detail" tone="error">
          {error}
        </AppText>
      ) : null}
      {help ? (
        <AppText size="detail" tone="quiet">
          {help}
        </AppText>
      ) : null}
    </>
  );
}
