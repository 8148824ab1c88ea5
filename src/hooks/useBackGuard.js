import { useNavigation, usePreventRemove } from "@react-navigation/native";

const BACK_ACTIONS = ["GO_BACK", "POP"];

/** Calls `onBack` in place of leaving the screen by arrow, swipe or Android's back button. */
export function useBackGuard(onBack) {
  const navigation = useNavigation();
  usePreventRemove(true, ({ data: { action } }) => {
    if (BACK_ACTIONS.includes(action.type)) onBack();
    else navigation.dispatch(action);
  });
}
