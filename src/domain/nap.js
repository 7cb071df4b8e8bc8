import { MINUTE_MS } from "@/utils/time";

import { createFixedAlarm } from "./alarm";
import { FALLBACK_SOUND_ID, NO_SOUND_ID } from "./sounds/builtinSounds";

export const NAP_DURATION_MIN = 20;
export const NAP_DURATION_MS = NAP_DURATION_MIN * MINUTE_MS;

// Pulsed light has its own sound, so switching wakeMode back restores the usual one.
export const DEFAULT_NAP_SETTINGS = {
    wakeMode: "lightAndSound",
    soundId: FALLBACK_SOUND_ID,
    pulsedLightSoundId: NO_SOUND_ID
};

export const getNapSoundField = ({ wakeMode }) =>
    wakeMode === "pulsedLight" ? "pulsedLightSoundId" : "soundId";

export const getNapWakeFields = (napSettings) => ({
    soundId: napSettings[getNapSoundField(napSettings)],
    quietMode: napSettings.wakeMode === "quiet",
    pulsedLight: napSettings.wakeMode === "pulsedLight"
});

export const createNapAlarm = ({ id, napSettings, now, timeZone }) =>
    createFixedAlarm({
        fields: {
            id,
            kind: "nap",
            label: "Power nap",
            sunriseLeadMin: 5,
            rampMin: 1,
            snoozeMin: 5,
            maxSnoozes: 3,
            ...getNapWakeFields(napSettings)
        },
        fireAt: now + NAP_DURATION_MS,
        timeZone
    });
