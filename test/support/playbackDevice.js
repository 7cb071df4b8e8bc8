import { trackStarted } from "@/state/reducers/playbackReducer";
import { playMix } from "@/state/thunks/mixThunks";
import { startSleepMusic, startSleepTimer } from "@/state/thunks/sleepTimerThunks";

import { launchDevice } from "./createDevice";

export const TRACK = {
    id: "body-scan",
    title: "Body scan",
    source: 7,
    durationSeconds: 600,
    route: "/meditation/body-scan",
    endsOnNightClock: true
};

// These sounds have a sleep gain of 1, so a player's volume equals its setting.
export const SLEEP_SETTINGS = {
    timerSoundId: "wind",
    timerVolume: 0.6,
    mixLayers: [
        { soundId: "wind", volume: 0.8 },
        { soundId: "crickets", volume: 0.4 }
    ]
};

export const START_ACTIONS = {
    timer: startSleepTimer(),
    music: startSleepMusic(),
    mix: playMix(),
    track: trackStarted(TRACK)
};

/** Launches a device without a screen and starts a playback of `kind`. */
export const startPlayback = async (
    kind,
    { time = "2027-01-11T22:00", sleepSettings, ...collections } = {}
) => {
    const device = await launchDevice({
        time,
        collections: {
            sleepSettings: { ...SLEEP_SETTINGS, ...sleepSettings },
            ...collections
        }
    });
    await device.dispatch(START_ACTIONS[kind]);
    return {
        device,
        audio: device.services.audio,
        getPlayback: () => device.store.getState().playback
    };
};

export const getVolumes = (audio) =>
    audio.getPlayers().map(({ volume }) => Number(volume.toFixed(3)));

export const getPlayingStates = (audio) =>
    audio.getPlayers().map(({ isPlaying }) => isPlaying);
