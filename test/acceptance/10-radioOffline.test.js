import { screen } from "expo-router/testing-library";

import { findBuiltinSound } from "@/domain/sounds/builtinSounds";

import { createAlarmFixture } from "../support/fixtures";
import { renderApp } from "../support/renderApp";
import { createStationFixture } from "../support/soundFixtures";

test("check 10: with the network off, a radio alarm plays the fallback within 10 s", async () => {
    const { advanceTo, services } = await renderApp({
        time: "2027-01-12T06:59:50",
        collections: {
            alarms: [createAlarmFixture({ soundId: "station-1", rampMin: 0 })],
            sounds: [createStationFixture()]
        }
    });
    services.network.isOnline = false;

    await advanceTo("2027-01-12T07:00:10");

    expect(services.alarmAudio.getPlayers()).toMatchObject([
        { source: findBuiltinSound("morning-birds").source, volume: 0.8 }
    ]);
    expect(services.storage.getCollection("ringEvents")).toMatchObject([
        { state: "ringing", fallbackReason: "STREAM_OFFLINE" }
    ]);
    expect(
        screen.getByText("No connection to the station. Playing Morning birds instead.")
    ).toBeOnTheScreen();
});
