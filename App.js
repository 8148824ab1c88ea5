import { randomUUID } from "expo-crypto";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { AppState } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { PaperProvider } from "react-native-paper";
import { MenuProvider } from "react-native-popup-menu";
import { SafeAreaProvider } from "react-native-safe-area-context";
import AppFrame from "./src/components/AppFrame.js";
import Icon from "./src/components/Icon.js";
import Toasts, { showWriteFailure } from "./src/components/Toasts.js";
import { StoresContext } from "./src/hooks/useStores.js";
import Navigation from "./src/screens/Navigation.js";
import RecoveryScreen from "./src/screens/Startup/RecoveryScreen.js";
import StartupGate from "./src/screens/Startup/StartupGate.js";
import { createStores } from "./src/stores/createStores.js";
import { paperTheme } from "./src/theme.js";

SplashScreen.preventAutoHideAsync();

const PAPER_SETTINGS = { icon: (props) => <Icon {...props} /> };

export default function App({ storage, crashReporter }) {
  // Above the error boundary, so that unsaved edits outlive a render error.
  const [stores] = useState(() =>
    createStores({
      storage,
      crashReporter,
      newId: randomUUID,
      onWriteFailed: showWriteFailure,
    }),
  );

  useEffect(() => {
    stores.startup.getState().load();
    const subscription = AppState.addEventListener("change", (state) => {
      if (state !== "active") stores.flush();
    });
    return () => subscription.remove();
  }, [stores]);

  function handleRenderError(error) {
    stores.flush();
    crashReporter.notify(error, { where: "render" });
    SplashScreen.hide();
  }

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StoresContext value={stores}>
          <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
            <StatusBar style="dark" />
            <MenuProvider backHandler>
              <AppFrame>
                <ErrorBoundary
                  FallbackComponent={RecoveryScreen}
                  onError={handleRenderError}
                >
                  <StartupGate>
                    <Navigation />
                  </StartupGate>
                </ErrorBoundary>
              </AppFrame>
            </MenuProvider>
            <Toasts />
          </PaperProvider>
        </StoresContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
