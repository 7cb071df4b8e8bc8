export const clamp = (value, minimum, maximum) =>
    Math.min(Math.max(value, minimum), maximum);

export const interpolateLinear = (startValue, endValue, progress) =>
    startValue + (endValue - startValue) * progress;

/** Returns the elapsed fraction of `startAt..endAt`, in 0..1. */
export const getProgress = ({ startAt, endAt, now }) => {
    if (now >= endAt) return 1;
    if (now <= startAt) return 0;
    return (now - startAt) / (endAt - startAt);
};
