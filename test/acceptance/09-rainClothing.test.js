import { screen } from "expo-router/testing-library";

import { renderApp } from "../support/renderApp";
import { HAMBURG_SETTINGS } from "../support/weatherFixtures";

test("3 mm of rain and a 12 °C maximum show the umbrella and jacket icons", async () => {
    await renderApp({
        route: "/weather",
        collections: { settings: HAMBURG_SETTINGS },
        configureDevice: ({ services }) => {
            services.weatherClient.sampleName = "rain";
        }
    });

    expect(screen.getByRole("img", { name: "Umbrella, 3 mm of rain" })).toBeOnTheScreen();
    expect(screen.getByRole("img", { name: "Jacket, Up to 12°" })).toBeOnTheScreen();
});
