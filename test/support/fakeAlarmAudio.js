export const createFakeAlarmAudio = () => {
    const players = new Set();

    const alarmAudio = {
        // While true, no player's position advances.
        isStalled: false,

        playLoop: ({ source, volume, onError }) => {
            const startedAt = Date.now();
            let position = 0;
            const player = {
                source,
                volume,
                failPlayback: () => onError(new Error("Playback failed")),
                setVolume: (nextVolume) => {
                    player.volume = nextVolume;
                },
                getPosition: async () => {
                    if (!alarmAudio.isStalled) position = (Date.now() - startedAt) / 1000;
                    return position;
                },
                release: () => players.delete(player)
            };
            players.add(player);
            return player;
        },

        getPlayers: () => [...players]
    };
    return alarmAudio;
};
