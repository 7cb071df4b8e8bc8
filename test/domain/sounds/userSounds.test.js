import { DEFAULT_NAP_SETTINGS } from "@/domain/nap";
import { validateInput } from "@/domain/schemas/fields";
import { soundSchema } from "@/domain/schemas/soundSchema";
import { describeSoundUsage, getDefaultSoundName } from "@/domain/sounds/userSounds";

import { createAlarmFixture } from "../../support/fixtures";
import { createOwnFileFixture, createStationFixture } from "../../support/soundFixtures";

const validateStation = (fields) =>
    validateInput(soundSchema, createStationFixture(fields));

test.each([
    ["  https://radio.example/Live \n", "https://radio.example/Live"],
    ["HTTP://radio.example:8000/;", "http://radio.example:8000/;"],
    ["https://radio.example/jazz café", "https://radio.example/jazz%20caf%C3%A9"]
])("streamUrl %j is stored as %s", (streamUrl, expected) => {
    expect(validateStation({ streamUrl }).output.streamUrl).toBe(expected);
});

test.each([
    [" ", "Enter the station’s stream address."],
    ["radio.example/live", "Use an address that starts with http:// or https://."],
    ["file:///music/song.mp3", "Use an address that starts with http:// or https://."],
    ["https://", "This isn’t a complete address. Check it for typos."],
    ["https://radio example/", "This isn’t a complete address. Check it for typos."]
])("streamUrl %j is refused", (streamUrl, expected) => {
    expect(validateStation({ streamUrl }).errors).toEqual({ streamUrl: expected });
});

test("a streamUrl over 2000 characters is refused", () => {
    const streamUrl = "https://radio.example/".padEnd(2001, "a");

    expect(validateStation({ streamUrl }).errors).toEqual({
        streamUrl: "This address is too long."
    });
});

test("a localUri outside the sound directory is refused", () => {
    const sound = createOwnFileFixture({ localUri: "../other.mp3" });

    expect(validateInput(soundSchema, sound).errors).toHaveProperty("localUri");
});

test.each([
    [" 朝の歌 🌅 .MP3", "朝の歌 🌅"],
    ["Op. 9 No. 2.flac", "Op. 9 No. 2"],
    ["Voice memo", "Voice memo"],
    [".m4a", "My sound"],
    [`${"🎵".repeat(61)}.mp3`, "🎵".repeat(60)]
])("the file %j is named %j", (fileName, expected) => {
    expect(getDefaultSoundName(fileName)).toBe(expected);
});

test("the usage of a sound names three alarms and counts the rest", () => {
    const usage = describeSoundUsage({
        soundId: "file-1",
        alarms: [360, 420, 480, 540].map((timeMinutes) =>
            createAlarmFixture({ timeMinutes, soundId: "file-1" })
        ),
        napSettings: { ...DEFAULT_NAP_SETTINGS, soundId: "file-1" },
        timeFormat: { use24h: true }
    });

    expect(usage).toBe("06:00 alarm, 07:00 alarm, 08:00 alarm and 2 more");
});
