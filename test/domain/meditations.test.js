import fs from "node:fs";

import { MEDITATIONS, createMeditationTrack, getCaptionText } from "@/domain/meditations";

import { readTranscript } from "../../scripts/meditations/readTranscript";

const CAPTIONS = [
    { startSeconds: 5, text: "Breathe in." },
    { startSeconds: 20, text: "Breathe out." }
];

test("each category has two meditations", () => {
    expect(MEDITATIONS.map(({ category }) => category)).toEqual([
        "sleep",
        "sleep",
        "relax",
        "relax",
        "morning",
        "morning"
    ]);
});

test("only the sleep meditations end on the night clock", () => {
    const tracks = MEDITATIONS.map(createMeditationTrack).filter(
        ({ endsOnNightClock }) => endsOnNightClock
    );

    expect(tracks.map(({ id }) => id)).toEqual(["body-scan", "quiet-forest"]);
});

test.each(MEDITATIONS)(
    "the generated captions of $id match its transcript",
    ({ id, captions }) => {
        expect(captions.map(({ text }) => text)).toEqual(
            readTranscript(id).map(({ text }) => text)
        );
    }
);

test("the tracks take under 15 MB together", () => {
    const totalBytes = MEDITATIONS.reduce(
        (sum, { id }) => sum + fs.statSync(`assets/audio/meditations/${id}.m4a`).size,
        0
    );

    expect(totalBytes).toBeLessThan(15_000_000);
});

test.each([
    [4, null],
    [5, "Breathe in."],
    [19, "Breathe in."],
    [20, "Breathe out."],
    [90, "Breathe out."]
])("the caption at %d s is %p", (positionSeconds, expected) => {
    expect(getCaptionText({ captions: CAPTIONS }, positionSeconds)).toBe(expected);
});
