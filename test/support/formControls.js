import { fireEvent, screen } from "expo-router/testing-library";
import moment from "moment-timezone";
import { GestureDetector, State } from "react-native-gesture-handler";
import { fireGestureHandler } from "react-native-gesture-handler/jest-utils";

import SwipeToDelete from "@/components/SwipeToDelete";
import { formatFullDate } from "@/utils/formatDate";

import { pressButton, pressControl, runAction } from "./renderApp";

export const enterText = (label, text) =>
    runAction(() => fireEvent.changeText(screen.getByLabelText(label), text));

export const moveSlider = (label, value) =>
    runAction(() => fireEvent(screen.getByLabelText(label), "valueChange", value));

const turnWheelColumn = (name, index) =>
    runAction(() =>
        fireEvent(
            screen.getByTestId(`wheel-${name}`, { includeHiddenElements: true }),
            "valueChanged",
            { index }
        )
    );

/** Sets the TimeWheel in either clock format. */
export const turnTimeWheel = async (timeMinutes) => {
    const hour = Math.floor(timeMinutes / 60);

    await turnWheelColumn("Hour", hour);
    await turnWheelColumn("Minute", timeMinutes % 60);
    if (screen.queryByRole("radio", { name: "AM" }))
        await pressControl("radio", hour < 12 ? "AM" : "PM");
};

/** Pages the DateCalendar to the month of `date` and presses that day. */
export const pressCalendarDate = async (date) => {
    const monthHeading = screen.getByRole("heading", { name: /^[A-Z][a-z]+ \d{4}$/ });
    const visibleMonth = moment.utc(monthHeading.props.children, "MMMM YYYY");
    const monthOffset = moment.utc(date).startOf("month").diff(visibleMonth, "months");

    for (let pressCount = 0; pressCount < Math.abs(monthOffset); pressCount++) {
        await pressButton(monthOffset > 0 ? "Next month" : "Previous month");
    }
    await pressControl("checkbox", formatFullDate(date));
};

const ROW_WIDTH = 350;

/** Drags the SwipeToDelete at `rowIndex` to the left by `distance`. */
export const swipeRowLeft = async ({ rowIndex = 0, distance = ROW_WIDTH } = {}) => {
    const row = screen.UNSAFE_getAllByType(SwipeToDelete)[rowIndex];
    const [panDetector] = row.findAllByType(GestureDetector);
    const [container] = panDetector.findAll(({ props }) => props.onLayout);

    await runAction(() =>
        fireEvent(container, "layout", { nativeEvent: { layout: { width: ROW_WIDTH } } })
    );
    await runAction(() =>
        fireGestureHandler(panDetector.props.gesture, [
            { state: State.ACTIVE, translationX: -distance },
            { state: State.END, translationX: -distance, velocityX: 0 }
        ])
    );
};
