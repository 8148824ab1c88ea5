import AsyncStorage from "@react-native-async-storage/async-storage";
import { registerRootComponent } from "expo";
import App from "./App.js";
import { startCrashReporter } from "./src/data/bugsnagReporter.js";

const crashReporter = startCrashReporter({
  apiKey: process.env.EXPO_PUBLIC_BUGSNAG_API_KEY,
});

registerRootComponent(() => (
  <App storage={AsyncStorage} crashReporter={crashReporter} />
));
