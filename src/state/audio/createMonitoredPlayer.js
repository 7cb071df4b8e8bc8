import { SOUND_DROPPED, SOUND_START_TIMEOUT, SOUND_UNPLAYABLE } from "@/domain/errors";
import { SECOND_MS } from "@/utils/time";

const START_TIMEOUT_MS = 10 * SECOND_MS;
const STALL_TIMEOUT_MS = 8 * SECOND_MS;
const MAX_PROGRESS_AGE_MS = 2 * SECOND_MS;

/**
 * Loops the source that `resolveSource()` resolves to. Calls `onStart()` when it becomes
 * audible, and `onFailure(errorCode)` when it fails, does not start or stalls. The owner
 * calls `updatePlayback(volume)` at least once a second. No callback follows `release()`.
 */
export const createMonitoredPlayer = ({
    alarmAudio,
    clock,
    volume,
    resolveSource,
    onStart,
    onFailure
}) => {
    const requestedAt = clock.getNow();
    let isReleased = false;
    let player = null;
    let currentVolume = volume;
    let lastPosition = 0;
    let progressAt = null;

    const reportFailure = (errorCode) => {
        if (!isReleased) onFailure?.(errorCode);
    };

    const startPlayer = async () => {
        const source = await resolveSource();
        if (isReleased) return;

        player = alarmAudio.playLoop({
            source,
            volume: currentVolume,
            onError: () =>
                reportFailure(progressAt === null ? SOUND_UNPLAYABLE : SOUND_DROPPED)
        });
    };

    // A stream reports "playing" while it buffers, so only a changing position proves sound.
    const checkProgress = async () => {
        const position = player ? await player.getPosition() : 0;
        if (isReleased) return;

        const now = clock.getNow();
        if (position !== lastPosition) {
            if (progressAt === null) onStart?.();
            lastPosition = position;
            progressAt = now;
        }
        if (progressAt === null && now - requestedAt >= START_TIMEOUT_MS)
            reportFailure(SOUND_START_TIMEOUT);
        if (progressAt !== null && now - progressAt >= STALL_TIMEOUT_MS)
            reportFailure(SOUND_DROPPED);
    };

    startPlayer().catch((error) => reportFailure(error.code ?? SOUND_UNPLAYABLE));

    return {
        updatePlayback: (nextVolume) => {
            if (nextVolume !== currentVolume) player?.setVolume(nextVolume);
            currentVolume = nextVolume;
            checkProgress();
        },

        isAdvancing: () =>
            progressAt !== null && clock.getNow() - progressAt <= MAX_PROGRESS_AGE_MS,

        release: () => {
            isReleased = true;
            player?.release();
            player = null;
        }
    };
};
