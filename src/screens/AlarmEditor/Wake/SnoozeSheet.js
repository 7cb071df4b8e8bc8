import Card from "@/components/Card";
import Sheet from "@/components/Sheet";
import StepperRow from "@/components/StepperRow";
import { ALARM_RANGES } from "@/domain/schemas/alarmSchema";
import { formatCount } from "@/utils/format";

import Note from "../Note";
import MinutesSlider from "./MinutesSlider";

const SnoozeSheet = ({ draft: { alarm, changeFields }, onClose }) => (
    <Sheet title="Snooze" onClose={onClose}>
        <Card>
            <MinutesSlider
                label="Snooze length"
                range={ALARM_RANGES.snoozeMin}
                value={alarm.snoozeMin}
                onChange={(snoozeMin) => changeFields({ snoozeMin })}
            />
            <StepperRow
                label="Snoozes"
                range={ALARM_RANGES.maxSnoozes}
                value={alarm.maxSnoozes}
                onChange={(maxSnoozes) => changeFields({ maxSnoozes })}
            />
        </Card>
        <Note>
            {alarm.maxSnoozes === 0
                ? "This alarm has no Snooze button."
                : `The Snooze button goes away after ${formatCount(alarm.maxSnoozes, "snooze")}.`}
        </Note>
    </Sheet>
);

export default SnoozeSheet;
