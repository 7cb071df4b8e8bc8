import DateCalendar from "@/components/DateCalendar";
import Sheet from "@/components/Sheet";

/** Picks one date and closes. `selectedDate` may be null. */
const DateSheet = ({ title, selectedDate, minDate, onSelect, onClose }) => {
    const handleDatePress = (date) => {
        onSelect(date);
        onClose();
    };

    return (
        <Sheet title={title} onClose={onClose}>
            <DateCalendar
                selectedDates={selectedDate ? [selectedDate] : []}
                minDate={minDate}
                onDatePress={handleDatePress}
            />
        </Sheet>
    );
};

export default DateSheet;
