import { planNotifications } from "@/domain/notifications/planNotifications";
import { advanceRingEvents } from "@/domain/ring/advanceRingEvents";

import { TIME_ZONE, createAlarmFixture, parseTime } from "../support/fixtures";

const FIRST_RING_AT = parseTime("2027-01-11T07:00");

const planEntries = ({ alarms = [createAlarmFixture()], ...options }) => {
    const clock = { now: parseTime("2027-01-10T22:00"), timeZone: TIME_ZONE };
    const schedule = advanceRingEvents({
        alarms,
        adjustPlans: [],
        ringEvents: [],
        ...clock
    });
    return planNotifications({
        ...schedule,
        ...clock,
        platform: "android",
        use24h: true,
        autostart: true,
        ringConfirmedAt: null,
        ...options
    });
};

const createHundredAlarms = () =>
    Array.from({ length: 100 }, (_, index) =>
        createAlarmFixture({ id: `alarm-${index}`, timeMinutes: 519 - index })
    );

const getFirstChain = (entries) =>
    entries.filter(({ payload }) => payload.ringAt === FIRST_RING_AT);

test.each([
    { platform: "android", ringCount: 21 },
    { platform: "ios", ringCount: 59 }
])(
    "$platform plans the nearest $ringCount of 100 alarms in at most 64 entries",
    ({ platform, ringCount }) => {
        const entries = planEntries({ platform, alarms: createHundredAlarms() });
        const minuteOffsets = new Set(
            entries.map(({ payload }) => (payload.ringAt - FIRST_RING_AT) / 60_000)
        );

        expect(entries.length).toBeLessThanOrEqual(64);
        expect(minuteOffsets).toEqual(new Set(Array(ringCount).keys()));
    }
);

test("with autostart off the service starts at the ring", () => {
    expect(planEntries({ autostart: false })[0]).toMatchObject({
        fireAt: FIRST_RING_AT,
        payload: { type: "service" }
    });
});

test.each([
    [{ maxVolume: 0.31 }, "normal"],
    [{ maxVolume: 0.3 }, "attenuated"],
    [{ quietMode: true }, "attenuated"],
    [{ soundId: "none" }, "silent"]
])("an alarm with %j has the soundLevel %s", (fields, expected) => {
    expect(
        planEntries({ alarms: [createAlarmFixture(fields)] })[0].payload.soundLevel
    ).toBe(expected);
});

test("the title follows use24h", () => {
    expect(planEntries({ use24h: false })[0].payload.title).toBe("Alarm · 7:00 AM");
});

test("iOS rings the nearest alarm 20 times, 30 s apart", () => {
    const chain = getFirstChain(planEntries({ platform: "ios" }));

    expect(chain).toHaveLength(20);
    expect(chain.at(-1).fireAt).toBe(parseTime("2027-01-11T07:09:30"));
});

test("iOS keeps 6 entries for the nearest of 100 alarms", () => {
    expect(
        getFirstChain(planEntries({ platform: "ios", alarms: createHundredAlarms() }))
    ).toHaveLength(6);
});

test("the last iOS entry asks the user to open the app", () => {
    expect(planEntries({ platform: "ios" }).at(-1).payload.body).toBe(
        "Open Slowdawn so that your next alarms can ring."
    );
});
