import * as fc from "fast-check";

import {
    getBreathCount,
    getBreathStage,
    getExerciseDurationMs,
    getExpansion,
    getPace,
    limitTargetPace
} from "@/domain/breathing";

const SETTINGS = { startPace: 11, targetPace: 6, durationMin: 5 };

const settingsArbitrary = fc
    .record({
        startPace: fc.integer({ min: 6, max: 20 }),
        targetPace: fc.integer({ min: 4, max: 10 }),
        durationMin: fc.integer({ min: 2, max: 30 })
    })
    .map(limitTargetPace);

const assertProperty = (...propertyArguments) =>
    fc.assert(fc.property(...propertyArguments), { seed: 2027 });

/** Follows each stage's `endMs` to the next stage, as the screen's timeouts do. */
const listStageNames = (settings) => {
    const stages = [getBreathStage(settings, 0)];
    while (stages.at(-1).name !== "finished" && stages.length < 1000)
        stages.push(getBreathStage(settings, stages.at(-1).endMs));
    return stages.map(({ name }) => name);
};

test.each([
    [0, 11],
    [150_000, 8.5],
    [300_000, 6],
    [304_000, 6]
])("the pace after %d ms is %d", (elapsedMs, expected) => {
    expect(getPace(SETTINGS, elapsedMs)).toBe(expected);
});

test("from 11 to 6 breaths/min over 5 min ends after breath 43, at 5:05", () => {
    expect(getBreathCount(SETTINGS)).toBe(43);
    expect(getExerciseDurationMs(SETTINGS)).toBe(305_000);
});

test("an exercise whose last exhale ends on time is not extended", () => {
    expect(getExerciseDurationMs({ startPace: 12, targetPace: 6, durationMin: 8 })).toBe(
        480_000
    );
});

test.each([
    { startPace: 12, targetPace: 10, expected: 10 },
    { startPace: 8, targetPace: 8, expected: 7 },
    { startPace: 6, targetPace: 10, expected: 5 }
])(
    "startPace $startPace limits targetPace $targetPace to $expected",
    ({ expected, ...settings }) => {
        expect(limitTargetPace(settings).targetPace).toBe(expected);
    }
);

test("every breath has one inhale stage and one exhale stage", () => {
    assertProperty(settingsArbitrary, (settings) => {
        const breaths = Array(getBreathCount(settings)).fill(["inhale", "exhale"]);

        expect(listStageNames(settings)).toEqual([...breaths.flat(), "finished"]);
    });
});

test("the expansion is 1 after an inhale and 0 after an exhale", () => {
    assertProperty(settingsArbitrary, fc.nat(119_000), (settings, elapsedMs) => {
        const { name, endMs } = getBreathStage(settings, elapsedMs);

        expect(getExpansion(settings, endMs)).toBeCloseTo(name === "inhale" ? 1 : 0, 4);
    });
});

test("the expansion changes by under 2% between two frames", () => {
    assertProperty(settingsArbitrary, fc.nat(1_815_000), (settings, elapsedMs) => {
        const change =
            getExpansion(settings, elapsedMs + 16) - getExpansion(settings, elapsedMs);

        expect(Math.abs(change)).toBeLessThan(0.02);
    });
});
