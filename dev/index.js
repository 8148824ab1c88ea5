// The browser preview: real AsyncStorage, and a crash reporter that sends nothing.
import AsyncStorage from "@react-native-async-storage/async-storage";
import { registerRootComponent } from "expo";
import { LogBox } from "react-native";
import App from "../App.js";
import { createMemoryCrashReporter } from "../test/standIns/memoryCrashReporter.js";
import { createMemoryStorage } from "../test/standIns/memoryStorage.js";
import "./preview.css";
import { storedItems } from "./records.js";
import { SAMPLES } from "./samples.js";

// The popup menus listen for Android's back button wherever they run.
LogBox.ignoreLogs(["BackHandler is not supported on web"]);

// react-native-web does not implement TextInput's `setSelection(start, end)`.
HTMLInputElement.prototype.setSelection =
  HTMLInputElement.prototype.setSelectionRange;

// "?samples" opens sample recipes in memory, leaving the browser's own untouched.
const storage = new URLSearchParams(location.search).has("samples")
  ? createMemoryStorage(storedItems(SAMPLES))
  : AsyncStorage;

const crashReporter = createMemoryCrashReporter();
// For the browser's console and the browser tests.
globalThis.crashReporter = crashReporter;

registerRootComponent(() => (
  <App storage={storage} crashReporter={crashReporter} />
));
