import { findBuiltinSound } from "@/domain/sounds/builtinSounds";
import { ringAnswered } from "@/state/reducers/scheduleReducer";
import { selectActiveFallbackReason } from "@/state/selectors/soundSelectors";

import { launchDevice } from "../support/createDevice";
import { createAlarmFixture } from "../support/fixtures";
import { createOwnFileFixture, createStationFixture } from "../support/soundFixtures";

const STREAM_URL = "https://radio.example/live";
const FALLBACK_SOURCE = findBuiltinSound("morning-birds").source;

/** The alarm's sound starts at 06:59:00 and reaches volume 0.8 at 07:00:00. */
const launchAlarm = async (soundId = "station-1") => {
    const device = await launchDevice({
        time: "2027-01-12T06:58:59",
        collections: {
            alarms: [createAlarmFixture({ soundId, rampMin: 1 })],
            sounds: [createStationFixture(), createOwnFileFixture()]
        }
    });
    const { alarmAudio, storage } = device.services;
    const getRingEvent = () => storage.getCollection("ringEvents")[0];

    return {
        ...device.services,
        store: device.store,
        streamSource: alarmAudio.streamSource,
        advanceTo: (time) => device.advanceTo(`2027-01-12T${time}`),
        answerRing: (actionId) =>
            device.dispatch(
                ringAnswered({ actionId, ringEventIds: [getRingEvent().id] })
            ),
        getSources: () => alarmAudio.getPlayers().map(({ source }) => source),
        getFallbackReason: () => getRingEvent().fallbackReason
    };
};

test("a stream that starts at 9 s plays alone", async () => {
    const ring = await launchAlarm();
    ring.streamSource.startDelayMs = 9000;

    await ring.advanceTo("06:59:30");

    expect(ring.getSources()).toEqual([{ uri: STREAM_URL }]);
    expect(ring.getFallbackReason()).toBeNull();
});

test("a stream that starts at 11 s leaves only the fallback", async () => {
    const ring = await launchAlarm();
    ring.streamSource.startDelayMs = 11_000;

    await ring.advanceTo("06:59:30");

    expect(ring.getSources()).toEqual([FALLBACK_SOURCE]);
    expect(ring.getFallbackReason()).toBe("SOUND_START_TIMEOUT");
});

test.each([
    ["stalls", (streamSource) => Object.assign(streamSource, { isStalled: true })],
    ["disconnects", (streamSource) => streamSource.dropConnections()]
])("a stream that %s after 30 s falls back within 10 s", async (title, breakStream) => {
    const ring = await launchAlarm();
    await ring.advanceTo("06:59:30");

    breakStream(ring.streamSource);
    await ring.advanceTo("06:59:40");

    expect(ring.getSources()).toEqual([FALLBACK_SOURCE]);
    expect(ring.getFallbackReason()).toBe("SOUND_DROPPED");
});

test("a stream that buffers for 5 s keeps playing", async () => {
    const ring = await launchAlarm();
    await ring.advanceTo("06:59:30");

    ring.streamSource.isStalled = true;
    await ring.advanceTo("06:59:35");
    ring.streamSource.isStalled = false;
    await ring.advanceTo("06:59:50");

    expect(ring.getSources()).toEqual([{ uri: STREAM_URL }]);
});

test("the fallback starts at the ramp's current volume", async () => {
    const ring = await launchAlarm();
    await ring.advanceTo("06:59:30");

    ring.streamSource.dropConnections();
    await ring.advanceTo("06:59:30");

    expect(ring.alarmAudio.getPlayers()).toMatchObject([
        { source: FALLBACK_SOURCE, volume: 0.4 }
    ]);
});

test("a player that hangs offline is logged as STREAM_OFFLINE", async () => {
    const ring = await launchAlarm();
    await ring.advanceTo("06:59:00");

    ring.network.isOnline = false;
    await ring.advanceTo("06:59:10");

    expect(ring.getFallbackReason()).toBe("STREAM_OFFLINE");
});

test("a ring dismissed while the stream connects stays silent", async () => {
    const ring = await launchAlarm();
    ring.streamSource.isStalled = true;
    await ring.advanceTo("06:59:05");

    await ring.answerRing("dismiss");
    await ring.advanceTo("06:59:30");

    expect(ring.getSources()).toEqual([]);
});

test("a station that recovers during a snooze plays without a fallback notice", async () => {
    const ring = await launchAlarm();
    ring.network.isOnline = false;
    await ring.advanceTo("07:00:00");
    await ring.answerRing("snooze");

    ring.network.isOnline = true;
    await ring.advanceTo("07:09:20");

    expect(ring.getSources()).toEqual([{ uri: STREAM_URL }]);
    expect(selectActiveFallbackReason(ring.store.getState())).toBeNull();
});

test("an own file rings from app storage", async () => {
    const ring = await launchAlarm("file-1");
    ring.files.storedUris.set("file-1.mp3", "file:///sounds/file-1.mp3");

    await ring.advanceTo("06:59:30");

    expect(ring.getSources()).toEqual([{ uri: "file:///sounds/file-1.mp3" }]);
});

test.each(["file-1", "deleted-id"])(
    "the missing sound %s falls back at once",
    async (soundId) => {
        const ring = await launchAlarm(soundId);

        await ring.advanceTo("06:59:00");

        expect(ring.getSources()).toEqual([FALLBACK_SOURCE]);
        expect(ring.getFallbackReason()).toBe("SOUND_MISSING");
    }
);
