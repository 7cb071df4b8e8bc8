import { getProgress, interpolateLinear } from "@/utils/math";
import { MINUTE_MS, SECOND_MS } from "@/utils/time";

import { getSunriseLeadMin, getVolumeLimit, hasSound, hasVibration } from "../alarm";
import { getRingAt } from "./ringEvent";

const START_BRIGHTNESS = 0.01;
const RESUME_FADE_MS = 15 * SECOND_MS;

const getSoundRamp = ({ alarm, ringEvent: { scheduledAt, resumeAt } }) =>
    resumeAt === null
        ? { startAt: scheduledAt - alarm.rampMin * MINUTE_MS, endAt: scheduledAt }
        : { startAt: resumeAt, endAt: resumeAt + RESUME_FADE_MS };

const getSound = (rings, now) => {
    const audibleRings = rings.filter(
        (ring) => hasSound(ring.alarm) && now >= getSoundRamp(ring).startAt
    );
    if (audibleRings.length === 0) return null;

    const [{ alarm, ringEvent }] = audibleRings;
    const quietMode = rings.some((ring) => ring.alarm.quietMode);
    const volumes = audibleRings.map(
        (ring) =>
            getVolumeLimit({ maxVolume: ring.alarm.maxVolume, quietMode }) *
            getProgress({ ...getSoundRamp(ring), now })
    );
    return {
        ringEventId: ringEvent.id,
        soundId: alarm.soundId,
        volume: Math.max(...volumes)
    };
};

const getSunriseProgress = (rings, now) => {
    const progressValues = rings
        .filter(({ alarm }) => getSunriseLeadMin(alarm) > 0)
        .map(({ alarm, ringEvent: { scheduledAt } }) =>
            getProgress({
                startAt: scheduledAt - getSunriseLeadMin(alarm) * MINUTE_MS,
                endAt: scheduledAt,
                now
            })
        );
    return progressValues.length > 0 ? Math.max(...progressValues) : null;
};

const getBrightness = ({ isPulsing, sunriseProgress }) => {
    if (isPulsing) return 1;
    return sunriseProgress === null
        ? null
        : interpolateLinear(START_BRIGHTNESS, 1, sunriseProgress);
};

/**
 * Returns the combined output at `now` of the active `rings`, given earliest first.
 * `sound`, `sunriseProgress` and `brightness` are null when no ring asks for them.
 */
export const getRingOutput = (rings, now) => {
    const dueAlarms = rings
        .filter(({ ringEvent }) => now >= getRingAt(ringEvent))
        .map(({ alarm }) => alarm);
    const isPulsing = dueAlarms.some(({ pulsedLight }) => pulsedLight);
    const sunriseProgress = getSunriseProgress(rings, now);

    return {
        sound: getSound(rings, now),
        sunriseProgress,
        brightness: getBrightness({ isPulsing, sunriseProgress }),
        isVibrating: dueAlarms.some(hasVibration),
        isPulsing
    };
};

/** Pulsed light is on in even seconds and off in odd seconds. */
export const isPulseOn = (now) => Math.floor(now / SECOND_MS) % 2 === 0;

/** Alternating off and on durations in milliseconds. */
export const VIBRATION_PATTERN = [0, SECOND_MS, SECOND_MS];
