import { screen } from "expo-router/testing-library";

import { renderAlarmList } from "../support/alarmScreens";
import { parseTime } from "../support/fixtures";
import { pressButton } from "../support/renderApp";

const createAlarmFields = (alarmCount) =>
    Array.from({ length: alarmCount }, (_, index) => ({
        id: `alarm-${index}`,
        timeMinutes: 600 - index
    }));

test("100 alarms mount only the first rows", async () => {
    await renderAlarmList({ alarms: createAlarmFields(100) });

    expect(screen.getAllByRole("switch")).toHaveLength(10);
});

test("100 alarms schedule the nearest ring within 64 entries", async () => {
    const { services } = await renderAlarmList({ alarms: createAlarmFields(100) });

    const instants = services.notificationGateway
        .getPendingEntries()
        .map(({ fireAt }) => fireAt);
    expect(instants).toContain(parseTime("2027-01-12T08:21"));
    expect(screen.queryByText("An alarm may not ring")).toBeNull();
});

test("alarm 201 is refused with the limit", async () => {
    await renderAlarmList({ alarms: createAlarmFields(200) });

    await pressButton("New alarm");

    expect(screen.getByText(/up to 200 alarms/)).toBeOnTheScreen();
});
