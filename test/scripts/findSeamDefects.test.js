import { findSeamDefects } from "../../scripts/audio/check/findSeamDefects";
import {
    applyEnvelope,
    sliceSignal,
    synthesizeSignal
} from "../../scripts/audio/dsp/signal";

const seamlessLoop = synthesizeSignal(
    2,
    (seconds) => 0.05 * Math.sin(2 * Math.PI * 440 * seconds)
);

test("a whole number of periods has no seam defect", () => {
    expect(findSeamDefects(seamlessLoop)).toEqual([]);
});

test("a cut inside a period is a click", () => {
    const loop = sliceSignal(seamlessLoop, 0, 1.9995);

    expect(findSeamDefects(loop)).toEqual(["click"]);
});

test("an end quieter than the start is a level step", () => {
    const loop = applyEnvelope(seamlessLoop, (seconds) => 1 - seconds / 4);

    expect(findSeamDefects(loop)).toContain("level step");
});

test("silent padding at the end is a gap", () => {
    const loop = applyEnvelope(seamlessLoop, (seconds) => (seconds < 1.98 ? 1 : 0));

    expect(findSeamDefects(loop)).toContain("gap");
});
