import { StyleSheet } from "react-native";
import {
  Menu,
  MenuOption,
  MenuOptions,
  MenuTrigger,
} from "react-native-popup-menu";
import { colours, sizes } from "../theme.js";
import AppText from "./AppText.js";
import Icon from "./Icon.js";
import Tappable from "./Tappable.js";

/** A row's overflow menu. Each action is `{ label, icon, tone, onPress }`. */
export default function RowMenu({ rowName, actions }) {
  return (
    <Menu>
      <MenuTrigger
        customStyles={{
          TriggerTouchableComponent: Tappable,
          triggerTouchable: { "aria-label": `Mais opções de ${rowName}` },
        }}
      >
        <Icon name="dots-vertical" color={colours.quiet} />
      </MenuTrigger>
      <MenuOptions
        customStyles={{
          OptionTouchableComponent: Tappable,
          optionsContainer: styles.menu,
          optionWrapper: styles.option,
        }}
      >
        {actions.map(({ label, icon, tone, onPress }) => (
          <MenuOption key={label} onSelect={onPress}>
            <Icon name={icon} size={20} color={colours[tone]} />
            <AppText size="name" tone={tone}>
              {label}
            </AppText>
          </MenuOption>
        ))}
      </MenuOptions>
    </Menu>
  );
}

const styles = StyleSheet.create({
  menu: {
    paddingVertical: 4,
    borderRadius: sizes.inputRadius,
    backgroundColor: colours.surface,
  },
  option: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: sizes.gutter,
    paddingVertical: 12,
  },
});
