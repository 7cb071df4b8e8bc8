import "@expo/metro-runtime";
import { LogBox, Platform } from "react-native";

import { startApp } from "@/startApp";

import DevShell from "./DevShell";
import { BROWSER_WARNINGS } from "./browserWarnings";
import { devServices } from "./devServices";
import { emulatePhoneGestures } from "./emulatePhoneGestures";

globalThis.devServices = devServices;
// Browser tests define this hook to configure the stand-ins before the store loads.
globalThis.configureDevServices?.(devServices);

if (Platform.OS === "web") emulatePhoneGestures(document);
LogBox.ignoreLogs(BROWSER_WARNINGS);
startApp(devServices, DevShell);
