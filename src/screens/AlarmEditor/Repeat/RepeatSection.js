import { useState } from "react";
import { useSelector } from "react-redux";

import Card from "@/components/Card";
import ChipGroup from "@/components/ChipGroup";
import DateCalendar from "@/components/DateCalendar";
import FieldError from "@/components/FieldError";
import LinkRow from "@/components/LinkRow";
import SectionTitle from "@/components/SectionTitle";
import StepperRow from "@/components/StepperRow";
import { describeNextDates, describeRepeat } from "@/domain/alarmText";
import { getFirstAvailableDate } from "@/domain/edits/alarmEdits";
import { createRepeat, hasRepeatField, toggleValue } from "@/domain/edits/repeatEdits";
import { ALARM_RANGES } from "@/domain/schemas/alarmSchema";
import { selectClock, selectToday } from "@/state/selectors/alarmSelectors";
import { formatDate } from "@/utils/formatDate";

import Note from "../Note";
import WeekdayPicker from "./WeekdayPicker";

const REPEAT_OPTIONS = [
    { value: "once", label: "Once" },
    { value: "weekdays", label: "Weekdays" },
    { value: "dates", label: "Dates" },
    { value: "everyNDays", label: "Every few days" },
    { value: "everyNthWeekday", label: "Every 2 weeks" }
];

const RepeatSection = ({ draft, errors, onOpen }) => {
    const clock = useSelector(selectClock);
    const today = useSelector(selectToday);
    // Trying another type and coming back restores the earlier choices.
    const [repeatsByType, setRepeatsByType] = useState({});
    const { repeat } = draft.alarm;
    const changeRepeat = (fields) =>
        draft.changeFields({ repeat: { ...repeat, ...fields } });

    const changeType = (type) => {
        const knownRepeats = { ...repeatsByType, [repeat.type]: repeat };
        setRepeatsByType(knownRepeats);
        changeRepeat(
            knownRepeats[type] ?? createRepeat(type, getFirstAvailableDate(draft, clock))
        );
    };

    return (
        <>
            <SectionTitle>Repeat</SectionTitle>
            <ChipGroup
                label="Repeat"
                options={REPEAT_OPTIONS}
                selectedValue={repeat.type}
                onSelect={changeType}
            />
            <FieldError message={errors.repeat ?? errors["repeat.dates"]} />
            {hasRepeatField(repeat, "weekdays") && (
                <WeekdayPicker
                    weekdays={repeat.weekdays}
                    onChange={(weekdays) => changeRepeat({ weekdays })}
                />
            )}
            {hasRepeatField(repeat, "dates") && (
                <DateCalendar
                    selectedDates={repeat.dates}
                    minDate={today}
                    onDatePress={(date) =>
                        changeRepeat({ dates: toggleValue(repeat.dates, date) })
                    }
                />
            )}
            {hasRepeatField(repeat, "anchorDate") && (
                <Card>
                    {hasRepeatField(repeat, "intervalN") && (
                        <StepperRow
                            label="Interval"
                            description={describeRepeat(repeat)}
                            value={repeat.intervalN}
                            range={ALARM_RANGES.intervalN}
                            onChange={(intervalN) => changeRepeat({ intervalN })}
                        />
                    )}
                    <LinkRow
                        label="Start date"
                        value={formatDate(repeat.anchorDate)}
                        onPress={() => onOpen("startDate")}
                    />
                </Card>
            )}
            {draft.occurrences.length > 0 && (
                <Note>{describeNextDates(draft.occurrences, clock)}</Note>
            )}
        </>
    );
};

export default RepeatSection;
