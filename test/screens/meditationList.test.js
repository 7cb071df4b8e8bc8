import { screen } from "expo-router/testing-library";

import { playMix } from "@/state/thunks/mixThunks";

import { SLEEP_SETTINGS } from "../support/playbackDevice";
import { pressButton, renderApp, runAction } from "../support/renderApp";

const openList = (options) => renderApp({ route: "/meditation", ...options });

test("the list shows six meditations with their durations", async () => {
    await openList();

    expect(screen.getAllByRole("button", { name: /, \d+ min$/ })).toHaveLength(6);
});

test("a row plays its meditation and opens the player", async () => {
    const { services } = await openList();

    await pressButton("First light, 4 min");

    expect(screen).toHavePathname("/meditation/first-light");
    expect(services.audio.getPlayers()).toMatchObject([
        { isPlaying: true, isLooping: false, lockScreenTitle: "First light" }
    ]);
});

test("a meditation keeps playing after leaving the player", async () => {
    const { services } = await openList();
    await pressButton("First light, 4 min");

    await pressButton("Back");

    expect(screen.getByText("4 min · Playing")).toBeOnTheScreen();
    expect(services.audio.getPlayers()).toMatchObject([{ isPlaying: true }]);
});

test("the row of a paused meditation continues from its position", async () => {
    const { advanceTo, services } = await openList();
    await pressButton("First light, 4 min");
    await advanceTo("2027-01-11T14:00:10");
    await pressButton("Pause");
    await pressButton("Back");

    await pressButton("First light, 4 min, Paused");

    expect(services.audio.getPlayers()).toMatchObject([
        { isPlaying: true, position: 10 }
    ]);
});

test("a second meditation replaces the first", async () => {
    const { services } = await openList();
    await pressButton("First light, 4 min");
    await pressButton("Back");

    await pressButton("A clear start, 5 min");

    expect(services.audio.getPlayers()).toMatchObject([
        { lockScreenTitle: "A clear start" }
    ]);
});

test("a meditation stops a playing mix", async () => {
    const { device, services } = await openList({
        collections: { sleepSettings: SLEEP_SETTINGS }
    });
    await runAction(() => device.dispatch(playMix()));
    expect(services.audio.getPlayers()).toHaveLength(2);

    await pressButton("First light, 4 min");

    expect(services.audio.getPlayers()).toMatchObject([
        { lockScreenTitle: "First light" }
    ]);
});

test("a link to a meditation shows its description and plays nothing", async () => {
    const { services } = await renderApp({ route: "/meditation/first-light" });

    expect(screen.getByText(/Wake one sense at a time/)).toBeOnTheScreen();
    expect(services.audio.getPlayers()).toEqual([]);
});

test("a link with an unknown id shows the not-found screen", async () => {
    await renderApp({ route: "/meditation/unknown" });

    expect(screen.getByText("Nothing here")).toBeOnTheScreen();
});
