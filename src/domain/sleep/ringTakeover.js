import { getRingAt } from "../ring/ringEvent";
import { getRingOutput } from "../ring/ringOutput";

/** Playback continues through a sunrise, until a ring has sound or is due without any. */
export const shouldYieldToRings = (activeRings, now) =>
    getRingOutput(activeRings, now).sound !== null ||
    activeRings.some(({ ringEvent }) => now >= getRingAt(ringEvent));
