import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useEffect } from "react";
import { useStore } from "zustand";
import { useStores } from "../../hooks/useStores.js";
import UnreadableDataScreen from "./UnreadableDataScreen.js";

const FONT_FILES = {
  Inter_400Regular,
  Inter_600SemiBold,
  ...MaterialCommunityIcons.font,
};

/** Holds the splash until fonts and data are in, and the app until all data was read. */
export default function StartupGate({ children }) {
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const startup = useStore(useStores().startup);
  const isReady = startup.status === "ready";
  // The system font is better than no app.
  const canShow =
    Boolean(fontsLoaded || fontError) && (isReady || startup.faults.length > 0);

  useEffect(() => {
    if (canShow) SplashScreen.hide();
  }, [canShow]);

  if (!canShow) return null;
  return isReady ? children : <UnreadableDataScreen {...startup} />;
}
