import Music from "lucide-react-native/icons/music";
import { readdirSync } from "node:fs";
import path from "node:path";

import { getSoundIcon } from "@/components/soundIcons";
import {
    BUILTIN_SOUNDS,
    FALLBACK_SOUND_ID,
    SOUND_CATEGORIES,
    findBuiltinSound,
    getSleepGain
} from "@/domain/sounds/builtinSounds";
import { SOUND_CREDITS } from "@/domain/sounds/soundCredits";
import { getContrastRatio } from "@/theme/colorMath";
import { colors } from "@/theme/tokens";

const listFileNames = (directory) =>
    readdirSync(path.join(__dirname, "../..", directory)).sort();

const findSoundIds = (predicate) => BUILTIN_SOUNDS.filter(predicate).map(({ id }) => id);

test("the catalogue lists each bundled loop once", () => {
    const fileNames = BUILTIN_SOUNDS.map(({ id }) => `${id}.m4a`).sort();

    expect(fileNames).toEqual(listFileNames("assets/audio/sounds"));
});

test("every sound has a source", () => {
    expect(findSoundIds(({ source }) => !source)).toEqual([]);
});

test("every sound has an icon", () => {
    expect(findSoundIds(({ id }) => !getSoundIcon(id))).toEqual([]);
});

test("a user file has the generic icon", () => {
    expect(getSoundIcon("user-file-1")).toBe(Music);
});

test("text has a contrast ratio of 4.5 on every sound's color", () => {
    expect(
        findSoundIds(({ color }) => getContrastRatio(colors.text, color) < 4.5)
    ).toEqual([]);
});

test.each(["wake", "sleep"])("every category has a %s sound", (purpose) => {
    const sounds = BUILTIN_SOUNDS.filter(({ purposes }) => purposes.includes(purpose));

    expect(new Set(sounds.map(({ category }) => category))).toEqual(
        new Set(SOUND_CATEGORIES.map(({ value }) => value))
    );
});

test("the fallback sound is a wake sound", () => {
    expect(findBuiltinSound(FALLBACK_SOUND_ID).purposes).toContain("wake");
});

test.each([
    ["a sleep-only sound", "night-piano", 1],
    ["a sound with both purposes", "rain", 0.316],
    ["a user file", "user-file-1", 0.316]
])("the sleep gain of %s (%s) is %d", (description, soundId, expectedGain) => {
    expect(getSleepGain(soundId)).toBeCloseTo(expectedGain, 3);
});

test.each([
    ["fireplace", "Recorded by tc630 and dobroide"],
    ["wind", "Made for Slowdawn"],
    ["night-piano", "Composed for Slowdawn"]
])("the credit of %s is %j", (soundId, expectedCredit) => {
    expect(findBuiltinSound(soundId).credit).toBe(expectedCredit);
});

test("every source recording has a credit", () => {
    const fileNames = SOUND_CREDITS.flatMap(({ recordings }) => recordings).sort();

    expect(fileNames).toEqual(listFileNames("scripts/audio/recordings"));
});
