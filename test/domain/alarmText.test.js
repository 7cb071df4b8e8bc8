import { describeRepeat } from "@/domain/alarmText";

import { createRepeatFixture } from "../support/fixtures";

test.each([
    ["Once", { type: "once" }],
    ["Every day", { weekdays: [1, 2, 3, 4, 5, 6, 7] }],
    ["Mon to Fri", { weekdays: [1, 2, 3, 4, 5] }],
    ["Sat, Sun", { weekdays: [6, 7] }],
    ["Mon, Wed, Thu", { weekdays: [1, 3, 4] }],
    ["Every 3 days", { type: "everyNDays", intervalN: 3 }],
    ["Every second Sunday", { type: "everyNthWeekday", weekdays: [7] }],
    ["Mon to Wed, every second week", { type: "everyNthWeekday", weekdays: [1, 2, 3] }],
    ["1 chosen date", { type: "dates", dates: ["2027-02-01"] }],
    ["No dates left", { type: "dates", dates: [] }]
])("describeRepeat returns %s", (expectedText, fields) => {
    expect(describeRepeat(createRepeatFixture(fields))).toBe(expectedText);
});
