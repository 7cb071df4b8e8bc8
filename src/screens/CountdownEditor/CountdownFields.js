import CalendarDays from "lucide-react-native/icons/calendar-days";
import Clock from "lucide-react-native/icons/clock";
import Palette from "lucide-react-native/icons/palette";
import Sun from "lucide-react-native/icons/sun";
import moment from "moment-timezone";
import { useSelector } from "react-redux";

import Card from "@/components/Card";
import ChipGroup from "@/components/ChipGroup";
import FieldError from "@/components/FieldError";
import LinkRow from "@/components/LinkRow";
import SectionTitle from "@/components/SectionTitle";
import SwitchRow from "@/components/SwitchRow";
import TextField from "@/components/TextField";
import { findDesign } from "@/domain/countdowns/designs";
import { selectTimeFormat } from "@/state/reducers/settingsReducer";
import { formatTimeOfDay } from "@/utils/format";

const UNIT_OPTIONS = [
    { value: "days", label: "Days" },
    { value: "weeks", label: "Weeks" },
    { value: "minutes", label: "Minutes" }
];

const CountdownFields = ({ draft, errors, onChange, onOpenPicker }) => {
    const timeFormat = useSelector(selectTimeFormat);

    return (
        <>
            <TextField
                label="Title"
                placeholder="Holiday, birthday, exam…"
                value={draft.title}
                error={errors.title}
                onChangeText={(title) => onChange({ title })}
            />
            <Card>
                <LinkRow
                    icon={Palette}
                    label="Design"
                    value={findDesign(draft.designId).name}
                    onPress={() => onOpenPicker("design")}
                />
                <LinkRow
                    icon={CalendarDays}
                    label="Date"
                    value={moment.utc(draft.date).format("ddd D MMM YYYY")}
                    onPress={() => onOpenPicker("date")}
                />
                <SwitchRow
                    icon={Sun}
                    label="All day"
                    isOn={draft.allDay}
                    onChange={(allDay) => onChange({ allDay })}
                />
                {!draft.allDay && (
                    <LinkRow
                        icon={Clock}
                        label="Time"
                        value={formatTimeOfDay(draft.timeMinutes, timeFormat)}
                        onPress={() => onOpenPicker("time")}
                    />
                )}
            </Card>
            <FieldError message={errors.targetAt} />
            <SectionTitle>Count in</SectionTitle>
            <ChipGroup
                label="Count in"
                options={UNIT_OPTIONS}
                selectedValue={draft.unit}
                onSelect={(unit) => onChange({ unit })}
            />
        </>
    );
};

export default CountdownFields;
