import { createMonitoredPlayer } from "../audio/createMonitoredPlayer";
import { diagnoseSoundFailure, getSoundSource } from "../audio/soundSources";

const PROGRESS_INTERVAL_MS = 500;

/**
 * Loops `sound`, which need not be saved, on the audio stream that `purpose` uses.
 * `onStatus` receives `{ status: "playing" }` or `{ status: "failed", errorCode }`.
 * Returns a function that stops the preview.
 */
export const playSoundPreview =
    ({ sound, purpose, volume, onStatus }) =>
    (dispatch, getState, { services }) => {
        let isStopped = false;

        const releasePlayer = () => {
            clearInterval(intervalId);
            player.release();
        };

        const handleFailure = async (playerErrorCode) => {
            releasePlayer();
            const errorCode = await diagnoseSoundFailure(
                sound,
                playerErrorCode,
                services
            );
            if (!isStopped) onStatus({ status: "failed", errorCode });
        };

        const player = createMonitoredPlayer({
            alarmAudio:
                purpose === "wake" ? services.alarmAudio : services.mediaAlarmAudio,
            clock: services.clock,
            volume,
            resolveSource: () => getSoundSource(sound, services),
            onStart: () => onStatus({ status: "playing" }),
            onFailure: handleFailure
        });
        const intervalId = setInterval(
            () => player.updatePlayback(volume),
            PROGRESS_INTERVAL_MS
        );

        return () => {
            isStopped = true;
            releasePlayer();
        };
    };
