import { SOUND_DROPPED, SOUND_START_TIMEOUT, SOUND_UNPLAYABLE } from "@/domain/errors";
import { FALLBACK_SOUND_ID, findBuiltinSound } from "@/domain/sounds/builtinSounds";
import { SECOND_MS } from "@/utils/time";

const START_TIMEOUT_MS = 10 * SECOND_MS;
const STALL_TIMEOUT_MS = 8 * SECOND_MS;
const MAX_PROGRESS_AGE_MS = 2 * SECOND_MS;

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
    const requestedAt = clock.getNow();
    // "primary", "fallback" or "released"
    let phase = "primary";
    let player = null;
    let currentVolume = volume;
    let lastPosition = 0;
    let progressAt = null;

    const startFallback = (errorCode) => {
        if (phase !== "primary") return;

        phase = "fallback";
        player?.release();
        startPlayer(findBuiltinSound(FALLBACK_SOUND_ID).source);
        onFallback(errorCode);
    };

    const startPlayer = (source) => {
        lastPosition = 0;
        progressAt = null;
        player = alarmAudio.playLoop({
            source,
            volume: currentVolume,
            onError: () =>
                startFallback(progressAt === null ? SOUND_UNPLAYABLE : SOUND_DROPPED)
        });
    };

    const startPrimary = async () => {
        try {
            const source = await resolveSource();
            if (phase === "primary") startPlayer(source);
        } catch (error) {
            startFallback(error.code ?? SOUND_UNPLAYABLE);
        }
    };

    // A stream reports "playing" while it buffers, so only a changing position proves sound.
    const readPosition = async (queriedPlayer) => {
        const position = await queriedPlayer.getPosition();
        if (queriedPlayer !== player || position === lastPosition) return;

        lastPosition = position;
        progressAt = clock.getNow();
    };

    const checkTimeouts = (now) => {
        if (progressAt === null && now - requestedAt >= START_TIMEOUT_MS)
            startFallback(SOUND_START_TIMEOUT);
        if (progressAt !== null && now - progressAt >= STALL_TIMEOUT_MS)
            startFallback(SOUND_DROPPED);
    };

    startPrimary();

    return {
        updatePlayback: (nextVolume) => {
            if (nextVolume !== currentVolume) player?.setVolume(nextVolume);
            currentVolume = nextVolume;
            if (player) readPosition(player);
            checkTimeouts(clock.getNow());
        },

        isAdvancing: () =>
            progressAt !== null && clock.getNow() - progressAt <= MAX_PROGRESS_AGE_MS,

        release: () => {
            phase = "released";
            player?.release();
            player = null;
        }
    };
};
