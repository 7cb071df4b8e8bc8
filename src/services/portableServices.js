import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";

import { appState } from "./appState";
import { audio } from "./audio";
import { browser } from "./browser";
import { clock } from "./clock";
import { locale } from "./locale";
import { mediaAlarmAudio } from "./mediaAlarmAudio";
import { playlistClient } from "./playlistClient";
import { vibration } from "./vibration";

/** The services that need no native set-up of this app's own. */
export const portableServices = {
    appState,
    audio,
    browser,
    playlistClient,
    clock,
    ids: { createId: randomUUID },
    locale,
    mediaAlarmAudio,
    storage: AsyncStorage,
    vibration
};
