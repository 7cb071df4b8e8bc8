import { fireEvent, screen } from "expo-router/testing-library";
import { Dimensions } from "react-native";

import { getCardLabels, renderCountdowns } from "../support/countdownScreens";
import { swipeRowLeft } from "../support/formControls";
import { pressButton } from "../support/renderApp";

const LIMIT_MESSAGE = "You can have up to 500 countdowns. Delete one to add another.";

test("an empty list offers to add a countdown", async () => {
    await renderCountdowns([]);

    expect(screen.getByText("No countdowns yet")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Add countdown" })).toBeOnTheScreen();
});

test("the nearest countdown comes first and a passed one last", async () => {
    await renderCountdowns([
        { title: "New Year", target: "2027-01-01" },
        { title: "Wedding", target: "2027-06-12", unit: "weeks" },
        { title: "Shift ends", target: "2027-01-11T21:13", unit: "minutes" }
    ]);

    expect(getCardLabels()).toEqual([
        "Shift ends, 433 minutes, 11 January 2027, 21:13",
        "Wedding, 21 weeks, 12 June 2027",
        "New Year, Passed, 1 January 2027"
    ]);
});

test("a card updates each minute", async () => {
    const { advanceTo } = await renderCountdowns([
        { target: "2027-01-11T14:10", unit: "minutes" }
    ]);

    await advanceTo("2027-01-11T14:01");

    expect(getCardLabels()).toEqual(["Madeira, 9 minutes, 11 January 2027, 14:10"]);
});

test.each([
    [1, 0],
    [2, 1]
])(
    "at font scale %d a card has %d scalable captions",
    async (fontScale, expectedCount) => {
        Dimensions.set({ window: { ...Dimensions.get("window"), fontScale } });

        await renderCountdowns([{}]);

        expect(screen.queryAllByText("Madeira 10 days 21 January 2027")).toHaveLength(
            expectedCount
        );
    }
);

test("a swipe deletes a countdown", async () => {
    const { services } = await renderCountdowns([{}]);

    await swipeRowLeft();

    expect(services.storage.getCollection("countdowns")).toEqual([]);
});

test("Undo restores a deleted countdown", async () => {
    await renderCountdowns([{}]);
    await swipeRowLeft();

    await pressButton("Undo");

    expect(getCardLabels()).toEqual(["Madeira, 10 days, 21 January 2027"]);
});

test("a damaged countdown does not hide the others", async () => {
    await renderCountdowns([
        {},
        { designId: 9999 },
        { timeZone: "Nowhere" },
        { targetAt: 9e15 }
    ]);

    expect(getCardLabels()).toEqual(["Madeira, 10 days, 21 January 2027"]);
});

test("the 500th countdown is saved", async () => {
    const { services } = await renderCountdowns(Array(499).fill({}));
    await pressButton("Add countdown");
    fireEvent.changeText(screen.getByLabelText("Title"), "Last one");

    await pressButton("Save");

    expect(services.storage.getCollection("countdowns")).toHaveLength(500);
});

test("Add is refused at 500 countdowns", async () => {
    await renderCountdowns(Array(500).fill({}));

    await pressButton("Add countdown");

    expect(screen.getByText(LIMIT_MESSAGE)).toBeOnTheScreen();
    expect(screen.queryByLabelText("Title")).toBeNull();
});

test("an editor opened by a link cannot save a 501st countdown", async () => {
    const { services } = await renderCountdowns(Array(500).fill({}), {
        route: "/countdowns/new"
    });
    fireEvent.changeText(screen.getByLabelText("Title"), "One more");

    await pressButton("Save");

    expect(screen.getByText(LIMIT_MESSAGE)).toBeOnTheScreen();
    expect(services.storage.getCollection("countdowns")).toHaveLength(500);
});

test("a countdown can be edited at the limit", async () => {
    const { services } = await renderCountdowns(Array(500).fill({}), {
        route: "/countdowns/countdown-1"
    });
    fireEvent.changeText(screen.getByLabelText("Title"), "Azores");

    await pressButton("Save");

    expect(services.storage.getCollection("countdowns")[0].title).toBe("Azores");
});
