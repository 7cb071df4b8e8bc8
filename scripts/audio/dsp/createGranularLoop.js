const { pickItem, pickNumber } = require("./randomValues");
const {
    addClip,
    changePlaybackRate,
    createSilence,
    fadeEdges,
    getDuration,
    sliceSignal
} = require("./signal");

/**
 * Extends short `clips` into a loop that does not repeat. Each of `pans` gets its own
 * sequence of half-overlapping grains, cut at random offsets and `playbackRates`.
 * A clip with steady resonances needs a single rate, or its pitch audibly drifts.
 */
const createGranularLoop = ({
    clips,
    grainSeconds,
    playbackRates = [0.92, 0.95, 0.98, 1, 1.03, 1.06],
    pans = [-0.9, 0.9],
    durationSeconds,
    random
}) => {
    const loop = createSilence(durationSeconds);
    const sources = clips.flatMap((clip) =>
        playbackRates.map((rate) => changePlaybackRate(clip, rate))
    );
    const grainCount = Math.ceil((2 * durationSeconds) / grainSeconds);
    const hopSeconds = durationSeconds / grainCount;

    pans.forEach((pan, panIndex) => {
        for (let grainIndex = 0; grainIndex < grainCount; grainIndex++) {
            const source = pickItem(random, sources);
            const offsetSeconds = pickNumber(
                random,
                0,
                getDuration(source) - 2 * hopSeconds
            );
            const grain = sliceSignal(
                source,
                offsetSeconds,
                offsetSeconds + 2 * hopSeconds
            );
            const startSeconds = (grainIndex + panIndex / pans.length) * hopSeconds;
            addClip(loop, fadeEdges(grain, hopSeconds), { startSeconds, pan });
        }
    });
    return loop;
};

module.exports = { createGranularLoop };
