import { screen } from "expo-router/testing-library";

import { pressButton, renderApp } from "../support/renderApp";

test("check 1: a fresh install shows an empty alarm list with an add button", async () => {
    await renderApp({ permissions: {} });

    await pressButton("Alarms");

    expect(screen.getByText("No alarms yet")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Add alarm" })).toBeOnTheScreen();
});
