import { formatTimeOfDay } from "@/utils/format";

import { DISK_FULL, FILE_TOO_LARGE, SOUND_UNPLAYABLE } from "../errors";
import { MAX_AUDIO_FILE_MB, MAX_SOUND_NAME_LENGTH } from "./soundLimits";

const MAX_LISTED_ALARMS = 3;

const IMPORT_ERROR_TEXTS = {
    [FILE_TOO_LARGE]: `Choose a file of up to ${MAX_AUDIO_FILE_MB} MB.`,
    [DISK_FULL]: "Your phone is full. Free some space and try again.",
    [SOUND_UNPLAYABLE]: "This phone can’t play it. Try an MP3, M4A or WAV file."
};

export const describeImportError = (code) =>
    IMPORT_ERROR_TEXTS[code] ??
    "It couldn’t be copied. Check that it’s downloaded and that your phone has space.";

/** Returns a name that soundSchema accepts for any `fileName`. */
export const getDefaultSoundName = (fileName) => {
    const baseName = fileName.replace(/\.\w+$/, "").trim();
    return [...baseName].slice(0, MAX_SOUND_NAME_LENGTH).join("").trim() || "My sound";
};

/** Lists what rings with `soundId`, as in "07:00 Work, Power nap". Null if nothing does. */
export const describeSoundUsage = ({ soundId, alarms, napSettings, timeFormat }) => {
    const names = alarms
        .filter((alarm) => alarm.kind === "alarm" && alarm.soundId === soundId)
        .map(
            ({ timeMinutes, label }) =>
                `${formatTimeOfDay(timeMinutes, timeFormat)} ${label || "alarm"}`
        );
    if ([napSettings.soundId, napSettings.pulsedLightSoundId].includes(soundId))
        names.push("Power nap");
    if (names.length === 0) return null;

    const listedNames = names.slice(0, MAX_LISTED_ALARMS).join(", ");
    const unlistedCount = names.length - MAX_LISTED_ALARMS;
    return unlistedCount > 0 ? `${listedNames} and ${unlistedCount} more` : listedNames;
};
