import { getProgress } from "@/utils/math";
import { MINUTE_MS } from "@/utils/time";

import { NO_SOUND_ID } from "../sounds/builtinSounds";

export const TIMER_DURATION_RANGE = { minimum: 5, maximum: 120 };

/** Also replaces an own file or a station that cannot be played. */
export const DEFAULT_SLEEP_SOUND_ID = "waves";

export const canStartTimer = ({ timerSoundId, hasSunset }) =>
    hasSunset || timerSoundId !== NO_SOUND_ID;

export const getTimerFadeOut = (durationMin, now) => ({
    startAt: now,
    endAt: now + durationMin * MINUTE_MS
});

/** Falls linearly from 1 to 0 over `fadeOut`, which is `{ startAt, endAt }` or null for none. */
export const getFadeOutGain = (fadeOut, now) =>
    fadeOut ? 1 - getProgress({ ...fadeOut, now }) : 1;
