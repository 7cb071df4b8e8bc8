import {
    AndroidAudioUsage,
    AndroidImportance,
    AndroidNotificationVisibility,
    setNotificationChannelAsync
} from "expo-notifications";

import { VIBRATION_PATTERN } from "@/domain/ring/ringOutput";

import { SOUND_FILES } from "./notificationSounds";

// A channel's sound and vibration are fixed at creation: changing either needs a new id.
const CHANNELS = {
    screenOnly: {
        id: "screen-only-v1",
        name: "Sunrise and alarm screen",
        sound: null,
        enableVibrate: false
    },
    silent: {
        id: "vibration-v1",
        name: "Alarm vibration",
        sound: null,
        enableVibrate: true
    },
    attenuated: {
        id: "backup-attenuated-v1",
        name: "Quiet backup alarm",
        sound: SOUND_FILES.attenuated,
        enableVibrate: true
    },
    normal: {
        id: "backup-normal-v1",
        name: "Backup alarm",
        sound: SOUND_FILES.normal,
        enableVibrate: true
    }
};

export const getChannelId = ({ type, soundLevel, vibrate }) => {
    if (type === "backup") return CHANNELS[soundLevel].id;
    return type === "ring" && vibrate ? CHANNELS.silent.id : CHANNELS.screenOnly.id;
};

const createChannel = async ({ id, ...options }) => {
    await setNotificationChannelAsync(id, {
        ...options,
        // Setting a pattern also enables vibration.
        ...(options.enableVibrate && { vibrationPattern: VIBRATION_PATTERN }),
        importance: AndroidImportance.HIGH,
        lockscreenVisibility: AndroidNotificationVisibility.PUBLIC,
        audioAttributes: { usage: AndroidAudioUsage.ALARM }
    });
    return id;
};

let channelIds = null;

/** Creates the channels once per process and resolves to their ids. */
export const ensureChannels = async () => {
    channelIds ??= await Promise.all(Object.values(CHANNELS).map(createChannel));
    return channelIds;
};
