import "@expo/metro-runtime";
import { AppRegistry, LogBox } from "react-native";

import { startApp } from "@/startApp";

import DevShell from "./DevShell";
import { BROWSER_WARNINGS } from "./browserWarnings";
import { devServices } from "./devServices";

globalThis.devServices = devServices;
// Browser tests define this hook to configure the stand-ins before the store loads.
globalThis.configureDevServices?.(devServices);

LogBox.ignoreLogs(BROWSER_WARNINGS);
AppRegistry.setWrapperComponentProvider(() => DevShell);
startApp(devServices);
