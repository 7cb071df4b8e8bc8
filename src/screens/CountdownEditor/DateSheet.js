import moment from "moment-timezone";
import { useSelector } from "react-redux";

import Card from "@/components/Card";
import DateCalendar from "@/components/DateCalendar";
import Sheet from "@/components/Sheet";
import StepperRow from "@/components/StepperRow";
import { getLocalDate } from "@/domain/calendar";
import { MAX_TARGET_YEAR } from "@/domain/schemas/countdownSchema";
import { selectNow, selectTimeZone } from "@/state/reducers/clockReducer";

const DateSheet = ({ draft, onChange, onClose }) => {
    const today = getLocalDate(useSelector(selectNow), useSelector(selectTimeZone));
    const year = moment.utc(draft.date).year();

    const handleYearChange = (nextYear) => {
        const date = moment.utc(draft.date).year(nextYear).format("YYYY-MM-DD");
        onChange({ date: date < today ? today : date });
    };

    const handleDatePress = (date) => {
        onChange({ date });
        onClose();
    };

    return (
        <Sheet title="Date" onClose={onClose}>
            {/* The key remounts the calendar on the month of the changed date. */}
            <DateCalendar
                key={year}
                selectedDates={[draft.date]}
                minDate={today}
                onDatePress={handleDatePress}
            />
            <Card>
                <StepperRow
                    label="Year"
                    value={year}
                    range={{
                        minimum: moment.utc(today).year(),
                        maximum: MAX_TARGET_YEAR
                    }}
                    onChange={handleYearChange}
                />
            </Card>
        </Sheet>
    );
};

export default DateSheet;
