import { FALLBACK_SOUND_ID, findBuiltinSound } from "@/domain/sounds/builtinSounds";

import { createMonitoredPlayer } from "./createMonitoredPlayer";

/**
 * Loops the source that `resolveSource()` resolves to. If it fails, does not start or
 * stalls, the fallback sound replaces it and `onFallback(errorCode)` is called once.
 * The owner calls `updatePlayback(volume)` at least once a second.
 */
export const createRingSound = ({
    alarmAudio,
    clock,
    volume,
    resolveSource,
    onFallback
}) => {
    let currentVolume = volume;

    const startPlayer = (options) =>
        createMonitoredPlayer({ alarmAudio, clock, volume: currentVolume, ...options });

    const startFallback = (errorCode) => {
        player.release();
        player = startPlayer({
            resolveSource: () => findBuiltinSound(FALLBACK_SOUND_ID).source
        });
        onFallback(errorCode);
    };

    let player = startPlayer({ resolveSource, onFailure: startFallback });

    return {
        updatePlayback: (nextVolume) => {
            currentVolume = nextVolume;
            player.updatePlayback(nextVolume);
        },
        isAdvancing: () => player.isAdvancing(),
        release: () => player.release()
    };
};
