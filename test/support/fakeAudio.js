const STATUS_INTERVAL_MS = 500;

const isStream = (source) => /^https?:/i.test(source.uri ?? "");

const createFakePlayer = ({
    audio,
    network,
    onStatus,
    onError,
    onRelease,
    ...fields
}) => {
    let intervalId;
    let updatedAt = Date.now();
    let isReleased = false;

    const updatePosition = () => {
        const elapsedSeconds = (Date.now() - updatedAt) / 1000;
        updatedAt = Date.now();
        if (player.isPlaying && !audio.isStalled) player.position += elapsedSeconds;
    };

    // A released native object throws on every call.
    const applyChange = (changedFields) => {
        if (isReleased) throw new Error("The player was used after release");
        updatePosition();
        Object.assign(player, changedFields);
    };

    const setPlaying = (isPlaying) => {
        applyChange({ isPlaying });
        clearInterval(intervalId);
        if (isPlaying) intervalId = setInterval(player.emitStatus, STATUS_INTERVAL_MS);
        return Promise.resolve().then(player.emitStatus);
    };

    const player = {
        ...fields,
        isPlaying: false,
        position: 0,
        lockScreenTitle: null,

        play: () => setPlaying(true),
        pause: () => setPlaying(false),
        setVolume: (volume) => applyChange({ volume }),
        seekTo: (position) => {
            applyChange({ position });
            return Promise.resolve().then(player.emitStatus);
        },
        showLockScreenControls: (lockScreenTitle) => {
            for (const otherPlayer of audio.getPlayers())
                otherPlayer.lockScreenTitle = null;
            applyChange({ lockScreenTitle });
        },
        release: () => {
            setPlaying(false);
            isReleased = true;
            onRelease();
        },

        emitStatus: ({ didFinish = false } = {}) => {
            if (isReleased) return;

            updatePosition();
            const { position, isPlaying, source } = player;
            if (isStream(source) && !network.isOnline) player.failPlayback();
            else onStatus({ position, duration: 0, isPlaying, didFinish });
        },
        finishPlayback: () => {
            setPlaying(false);
            player.emitStatus({ didFinish: true });
        },
        failPlayback: () => onError(new Error("Source error"))
    };
    return player;
};

/**
 * A playing player reports its status every 500 ms, and a stream fails while offline.
 * Tests read a player's `source`, `volume`, `isLooping`, `isPlaying`, `position` and
 * `lockScreenTitle`, and call its `finishPlayback()` or `failPlayback()`. Calling its
 * `pause()` or `play()` acts as the lock screen or a phone call does.
 */
export const createFakeAudio = ({ network }) => {
    const players = new Set();

    const audio = {
        // While true, no player's position advances.
        isStalled: false,

        createPlayer: (options) => {
            const onRelease = () => players.delete(player);
            const player = createFakePlayer({ ...options, audio, network, onRelease });
            players.add(player);
            return player;
        },

        /** Returns the players that have not been released. */
        getPlayers: () => [...players],

        /** Sets the clock to `instant` and delivers playback events, but fires no timer. */
        emitStatusesAt: (instant) => {
            jest.setSystemTime(instant);
            for (const player of audio.getPlayers())
                if (player.isPlaying) player.emitStatus();
        }
    };
    return audio;
};
