import { formatTime } from "@/utils/format";

import { getVolumeLimit, hasSound, hasVibration, joinDisplayLabels } from "../alarm";
import { canSnooze } from "../ring/ringEvent";

// iOS drops pending notifications beyond this count.
export const MAX_ENTRY_COUNT = 64;

const MAX_ATTENUATED_VOLUME = 0.3;

/** The OS cannot scale a notification sound, so the volume selects one of three files. */
const getSoundLevel = (alarms) => {
    const volume = getVolumeLimit({
        maxVolume: Math.max(
            0,
            ...alarms.filter(hasSound).map(({ maxVolume }) => maxVolume)
        ),
        quietMode: alarms.some(({ quietMode }) => quietMode)
    });
    if (volume === 0) return "silent";
    return volume <= MAX_ATTENUATED_VOLUME ? "attenuated" : "normal";
};

/** Creates the payload fields that every notification of a ring group shares. */
export const createRingPayload = ({ ringAt, rings }, timeFormat) => {
    const alarms = rings.map(({ alarm }) => alarm);

    return {
        ringAt,
        title: `${joinDisplayLabels(alarms)} · ${formatTime(ringAt, timeFormat)}`,
        body: "Time to wake up",
        soundLevel: getSoundLevel(alarms),
        vibrate: alarms.some(hasVibration),
        canSnooze: rings.some(canSnooze)
    };
};

export const createEntry = (fireAt, payload) => ({
    id: `${payload.type}/${payload.ringAt}/${fireAt}`,
    fireAt,
    payload
});
