import { getProgress, interpolateLinear } from "@/utils/math";
import { SECOND_MS } from "@/utils/time";

const FADE_IN = { endGain: 1, durationMs: 2 * SECOND_MS };
const FADE_OUT = { endGain: 0, durationMs: 600 };
const FADE_STEP_MS = 50;
const STREAM_START_TIMEOUT_MS = 10 * SECOND_MS;

/**
 * Loops `source` at `getVolume(now)`, with a short fade around each start and stop. Every
 * status event updates the volume; the fade's timeout only adds steps between events.
 * `onPlayingChange(isPlaying)` also reports changes made by the lock screen or a call.
 */
export const createLoopPlayer = ({
    services: { audio, clock },
    source,
    getVolume,
    onStatus,
    onPlayingChange,
    onError
}) => {
    let fade = { startGain: 0, endGain: 0, startAt: 0, endAt: 0 };
    let fadeTimeoutId;
    let startTimeoutId;
    let volume = 0;
    let isPlayRequested = false;
    let wasPlaying = false;
    let isStopping = false;

    const getGain = (now) =>
        interpolateLinear(fade.startGain, fade.endGain, getProgress({ ...fade, now }));

    const updateVolume = () => {
        const now = clock.getNow();
        const nextVolume = getVolume(now) * getGain(now);
        if (nextVolume !== volume) player.setVolume(nextVolume);
        volume = nextVolume;

        clearTimeout(fadeTimeoutId);
        if (now < fade.endAt) {
            fadeTimeoutId = setTimeout(updateVolume, FADE_STEP_MS);
            return;
        }
        const { endGain, onEnd } = fade;
        fade = { startGain: endGain, endGain, startAt: 0, endAt: 0 };
        onEnd?.();
    };

    const startFade = ({ endGain, durationMs }, onEnd) => {
        const startAt = clock.getNow();
        const endAt = startAt + durationMs;
        fade = { startGain: getGain(startAt), endGain, startAt, endAt, onEnd };
    };

    const handleStatus = ({ position, isPlaying }) => {
        if (position > 0) clearTimeout(startTimeoutId);

        const hasPlayingChanged = isPlaying !== wasPlaying && !isStopping;
        wasPlaying = isPlaying;
        if (hasPlayingChanged) {
            isPlayRequested = isPlaying;
            startFade(isPlaying ? FADE_IN : FADE_OUT);
        }
        updateVolume();
        if (hasPlayingChanged) onPlayingChange(isPlaying);
        onStatus();
    };

    const player = audio.createPlayer({
        source,
        volume,
        isLooping: true,
        onStatus: handleStatus,
        onError
    });

    const startPlaying = () => {
        // A stream can buffer forever without an error.
        if (source.uri) startTimeoutId = setTimeout(onError, STREAM_START_TIMEOUT_MS);
        startFade(FADE_IN);
        player.play();
    };

    const stopPlaying = (onSilent) => {
        clearTimeout(startTimeoutId);
        startFade(FADE_OUT, onSilent);
    };

    return {
        showLockScreenControls: player.showLockScreenControls,

        updatePlayback: (shouldPlay) => {
            if (shouldPlay && !isPlayRequested) startPlaying();
            if (!shouldPlay && isPlayRequested) stopPlaying(player.pause);
            isPlayRequested = shouldPlay;
            updateVolume();
        },

        /** Starts the final fade. `onSilent` must release the player. */
        fadeOut: (onSilent) => {
            isStopping = true;
            stopPlaying(onSilent);
            updateVolume();
        },

        release: () => {
            clearTimeout(fadeTimeoutId);
            clearTimeout(startTimeoutId);
            player.release();
        }
    };
};
