import {
    createDraft,
    toCountdown,
    toDraft,
    validateDraft
} from "@/domain/countdowns/countdownDraft";

import { createCountdownFixture } from "../support/countdownFixtures";
import { TIME_ZONE, parseTime } from "../support/fixtures";

const clock = { now: parseTime("2027-01-11T14:00"), timeZone: TIME_ZONE };

const validateChanges = (changes, countdown = createCountdownFixture()) => {
    const initialDraft = toDraft(countdown, TIME_ZONE);
    return validateDraft({ draft: { ...initialDraft, ...changes }, initialDraft, clock });
};

test("a new draft is all day tomorrow, in days", () => {
    expect(createDraft("id-1", clock)).toMatchObject({
        date: "2027-01-12",
        allDay: true,
        unit: "days"
    });
});

test.each(["2027-03-28", "2027-03-28T18:45"])(
    "a countdown to %s is unchanged by a round trip through a draft",
    (target) => {
        const countdown = createCountdownFixture({ target });

        expect(toCountdown(toDraft(countdown, TIME_ZONE), TIME_ZONE)).toEqual(countdown);
    }
);

test("the title is trimmed", () => {
    expect(validateChanges({ title: "  東京 🗼 " }).output.title).toBe("東京 🗼");
});

test("a title of 60 emoji is accepted", () => {
    expect(validateChanges({ title: "🎉".repeat(60) }).errors).toBeUndefined();
});

test("a title of 61 characters is refused", () => {
    expect(validateChanges({ title: "a".repeat(61) }).errors).toEqual({
        title: "Keep the title to 60 characters."
    });
});

test("today is accepted as an all-day date", () => {
    expect(validateChanges({ date: "2027-01-11" }).errors).toBeUndefined();
});

test("a change to a passed date is refused", () => {
    expect(validateChanges({ date: "2027-01-10" }).errors).toEqual({
        targetAt: "That has already passed. Choose a later date or time."
    });
});

test("a passed countdown can be renamed without a new date", () => {
    const passedCountdown = createCountdownFixture({ target: "2026-12-24" });

    expect(validateChanges({ title: "Azores" }, passedCountdown).output.title).toBe(
        "Azores"
    );
});
