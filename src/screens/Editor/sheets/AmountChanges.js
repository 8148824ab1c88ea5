import { View } from "react-native";
import { amountChanges } from "../../../domain/targets/amounts.js";
import { formatTyped } from "../../../utils/format.js";
import BeforeAndAfter from "./BeforeAndAfter.js";

export default function AmountChanges({ original, solved, lists }) {
  return (
    <View>
      {amountChanges(original, solved, lists).map(
        ({ key, name, unit, before, after }) => (
          <BeforeAndAfter
            key={key}
            name={name}
            before={`${formatTyped(before)} ${unit}`}
            after={`${formatTyped(after)} ${unit}`}
          />
        ),
      )}
    </View>
  );
}
