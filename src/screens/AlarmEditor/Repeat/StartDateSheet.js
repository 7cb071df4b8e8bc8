import DateSheet from "../DateSheet";

// A past date is allowed, because a shift pattern often began before the alarm was set.
const StartDateSheet = ({ draft: { alarm, changeFields }, onClose }) => (
    <DateSheet
        title="Start date"
        selectedDate={alarm.repeat.anchorDate}
        onSelect={(anchorDate) =>
            changeFields({ repeat: { ...alarm.repeat, anchorDate } })
        }
        onClose={onClose}
    />
);

export default StartDateSheet;
