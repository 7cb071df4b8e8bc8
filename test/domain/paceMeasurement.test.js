import { measurePace } from "@/domain/paceMeasurement";

const measureTaps = (tapSeconds) =>
    measurePace(tapSeconds.map((seconds) => seconds * 1000));

test.each([
    ["even taps", [0, 4, 8, 12, 16]],
    ["uneven taps", [0, 3.6, 7.8, 11.6, 16.1]],
    ["taps with a double tap", [0, 4, 4.2, 8.2, 12.2]],
    ["taps with a missed breath", [0, 4, 12, 16, 20]]
])("%s about 4 s apart measure 15 breaths/min", (_, tapSeconds) => {
    expect(measureTaps(tapSeconds)).toEqual({ measuredPace: 15, startPace: 15 });
});

test("a pace above the start range gives startPace 20", () => {
    expect(measureTaps([0, 2.5, 5, 7.5, 10])).toEqual({
        measuredPace: 24,
        startPace: 20
    });
});

test("a pace below the start range gives startPace 6", () => {
    expect(measureTaps([0, 12, 24, 36, 48])).toEqual({ measuredPace: 5, startPace: 6 });
});

test.each([0, 0.5, 30])("taps %d s apart are rejected", (intervalSeconds) => {
    expect(
        measureTaps([0, 1, 2, 3, 4].map((index) => index * intervalSeconds))
    ).toBeNull();
});
