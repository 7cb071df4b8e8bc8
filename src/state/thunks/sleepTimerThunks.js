import { getTimerFadeOut } from "@/domain/sleep/sleepTimer";
import { NO_SOUND_ID } from "@/domain/sounds/builtinSounds";

import { loopsChanged, loopsStarted, selectPlayback } from "../reducers/playbackReducer";
import { selectSettings } from "../reducers/settingsReducer";
import {
    selectSleepSettings,
    sleepSettingsChanged
} from "../reducers/sleepSettingsReducer";

// Used when the brightness cannot be read. It is low, because the room is probably dark.
const FALLBACK_SUNSET_BRIGHTNESS = 0.2;

const createLayers = (soundId, volume) =>
    soundId === NO_SOUND_ID ? [] : [{ soundId, volume }];

export const startSleepTimer =
    () =>
    async (dispatch, getState, { services: { brightness, clock } }) => {
        const { timerDurationMin, timerSoundId, timerVolume, hasSunset } =
            selectSleepSettings(getState());
        const sunsetBrightness = hasSunset
            ? await brightness.getLevel().catch(() => FALLBACK_SUNSET_BRIGHTNESS)
            : null;

        dispatch(
            loopsStarted({
                kind: "timer",
                title: "Sleep timer",
                route: "/sleep-timer",
                endsOnNightClock: true,
                layers: createLayers(timerSoundId, timerVolume),
                fadeOut: getTimerFadeOut(timerDurationMin, clock.getNow()),
                sunsetBrightness
            })
        );
    };

/** Stores `timerVolume` and applies it to the running timer. */
export const changeTimerVolume = (timerVolume) => (dispatch, getState) => {
    const layers = selectPlayback(getState()).layers.map((layer) => ({
        ...layer,
        volume: timerVolume
    }));
    dispatch(sleepSettingsChanged({ timerVolume }));
    dispatch(loopsChanged({ layers }));
};

/** Plays Home's sleep music with the timer's volume and duration. */
export const startSleepMusic =
    () =>
    (dispatch, getState, { services: { clock } }) => {
        const { timerDurationMin, timerVolume } = selectSleepSettings(getState());

        dispatch(
            loopsStarted({
                kind: "music",
                title: "Sleep music",
                route: "/",
                layers: createLayers(
                    selectSettings(getState()).sleepMusicId,
                    timerVolume
                ),
                fadeOut: getTimerFadeOut(timerDurationMin, clock.getNow())
            })
        );
    };
