import { useNavigation, useRoute } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";

/** Returns a function that opens the guide over this screen, which stays as it is. */
export function useStylePicker(onPick) {
  const navigation = useNavigation();
  const { name, params } = useRoute();
  const pickedStyleId = params?.pickedStyleId;
  const handlePick = useEffectEvent(onPick);

  useEffect(() => {
    if (!pickedStyleId) return;
    handlePick(pickedStyleId);
    navigation.setParams({ pickedStyleId: undefined });
  }, [pickedStyleId, navigation]);

  return () => navigation.navigate("StyleList", { pickFor: name });
}
