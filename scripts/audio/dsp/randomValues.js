const { interpolateLinear } = require("../../../src/utils/math.js");

const pickNumber = (random, minimum, maximum) =>
    interpolateLinear(minimum, maximum, random());

/** Both bounds are inclusive. */
const pickInteger = (random, minimum, maximum) =>
    Math.floor(pickNumber(random, minimum, maximum + 1));

const pickItem = (random, items) => items[pickInteger(random, 0, items.length - 1)];

/**
 * Returns evenly spaced start times for a loop, about `intervalSeconds` apart, each
 * delayed by up to `jitter` intervals.
 */
const pickStartTimes = ({ intervalSeconds, jitter, durationSeconds, random }) => {
    const count = Math.round(durationSeconds / intervalSeconds);
    return Array.from(
        { length: count },
        (_, index) => ((index + jitter * random()) * durationSeconds) / count
    );
};

/** Returns a smooth cyclic function from seconds to 0..1, with a new value every `intervalSeconds`. */
const createRandomEnvelope = ({ intervalSeconds, durationSeconds, random }) => {
    const count = Math.round(durationSeconds / intervalSeconds);
    const values = Array.from({ length: count }, () => random());

    return (seconds) => {
        const position = (seconds / durationSeconds) * count;
        const index = Math.floor(position);
        const progress = Math.sin((Math.PI / 2) * (position - index)) ** 2;
        return interpolateLinear(
            values[index % count],
            values[(index + 1) % count],
            progress
        );
    };
};

module.exports = {
    createRandomEnvelope,
    pickInteger,
    pickItem,
    pickNumber,
    pickStartTimes
};
