import { createFakeStreamSource } from "./fakeStreamSource";

/** Like the real players, it reports errors asynchronously and without a cause. */
export const createFakeAlarmAudio = ({ network }) => {
    const players = new Set();

    const alarmAudio = {
        // While true, no player's position advances.
        isStalled: false,
        unplayableUris: [],
        streamSource: createFakeStreamSource(network),

        playLoop: ({ source, volume, onError }) => {
            const failPlayback = () => onError(new Error("Playback failed"));
            const connection = source.uri?.startsWith("http")
                ? alarmAudio.streamSource.openConnection(failPlayback)
                : null;
            const startedAt = Date.now();
            let position = 0;

            const player = {
                source,
                volume,
                failPlayback,
                setVolume: (nextVolume) => {
                    player.volume = nextVolume;
                },
                getPosition: async () => {
                    const hasData = connection?.isReceiving() ?? true;
                    if (hasData && !alarmAudio.isStalled)
                        position = (Date.now() - startedAt) / 1000;
                    return position;
                },
                release: () => {
                    connection?.close();
                    players.delete(player);
                }
            };

            if (alarmAudio.unplayableUris.includes(source.uri))
                Promise.resolve().then(failPlayback);
            players.add(player);
            return player;
        },

        getPlayers: () => [...players]
    };
    return alarmAudio;
};
