import { runSimulation } from "./runSimulation";

const SHORT_RUN = {
    seed: 7,
    platform: "android",
    timeZone: "Europe/Berlin",
    dayCount: 30
};

test.each(["android", "ios"])(
    "a simulated month on %s has no lost, late or doubled ring",
    async (platform) => {
        const { ringCount, mismatch } = await runSimulation({ ...SHORT_RUN, platform });

        expect(mismatch).toBeNull();
        expect(ringCount).toBeGreaterThan(30);
    }
);

test.each([
    ["loses entries", () => ({ schedule: async () => {} })],
    [
        "schedules a minute late",
        ({ schedule }) => ({
            schedule: (id, fireAt, payload) => schedule(id, fireAt + 60_000, payload)
        })
    ],
    ["never cancels", () => ({ cancel: async () => {} })]
])("the simulation detects a scheduler that %s", async (_, createFault) => {
    const configureDevice = ({ services: { notificationGateway } }) =>
        Object.assign(notificationGateway, createFault(notificationGateway));

    const { mismatch } = await runSimulation({ ...SHORT_RUN, configureDevice });

    expect(mismatch).not.toBeNull();
});
