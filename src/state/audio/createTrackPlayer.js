/**
 * Plays `source` once. `onPosition` receives seconds on each status event, and
 * `onPlayingChange(isPlaying)` also reports changes made by the lock screen or a call.
 */
export const createTrackPlayer = ({
    audio,
    source,
    onPosition,
    onPlayingChange,
    onFinish,
    onError
}) => {
    let isPlayRequested = false;
    let wasPlaying = false;
    let pendingSeekCount = 0;

    const handleStatus = ({ position, isPlaying, didFinish }) => {
        if (didFinish) {
            onFinish();
            return;
        }
        if (isPlaying !== wasPlaying) {
            wasPlaying = isPlaying;
            isPlayRequested = isPlaying;
            onPlayingChange(isPlaying);
        }
        // An event that was sent before a seek completed carries the old position.
        if (pendingSeekCount === 0) onPosition(position);
    };

    const player = audio.createPlayer({
        source,
        volume: 1,
        isLooping: false,
        onStatus: handleStatus,
        onError
    });

    return {
        showLockScreenControls: player.showLockScreenControls,
        release: player.release,

        updatePlayback: (shouldPlay) => {
            if (shouldPlay && !isPlayRequested) player.play();
            if (!shouldPlay && isPlayRequested) player.pause();
            isPlayRequested = shouldPlay;
        },

        seekTo: async (position) => {
            pendingSeekCount++;
            // After a rejected seek the next status event restores the real position.
            await Promise.allSettled([player.seekTo(position)]);
            pendingSeekCount--;
        }
    };
};
