import Clock from "lucide-react-native/icons/clock";
import Music from "lucide-react-native/icons/music";
import Sun from "lucide-react-native/icons/sun";
import { useDispatch, useSelector } from "react-redux";

import Card from "@/components/Card";
import LinkRow from "@/components/LinkRow";
import SwitchRow from "@/components/SwitchRow";
import {
    selectSettings,
    selectTimeFormat,
    settingsChanged
} from "@/state/reducers/settingsReducer";
import { selectSoundName } from "@/state/selectors/soundSelectors";

import ClockColorPicker from "./ClockColorPicker";

const NightClockSettings = ({ onSleepMusicPress }) => {
    const dispatch = useDispatch();
    const { clockColor, keepAwake, sleepMusicId } = useSelector(selectSettings);
    const { use24h } = useSelector(selectTimeFormat);
    const sleepMusicName = useSelector((state) => selectSoundName(state, sleepMusicId));

    return (
        <Card>
            <ClockColorPicker
                selectedColor={clockColor}
                onSelect={(color) => dispatch(settingsChanged({ clockColor: color }))}
            />
            <SwitchRow
                icon={Clock}
                label="24-hour time"
                isOn={use24h}
                onChange={(isOn) => dispatch(settingsChanged({ use24h: isOn }))}
            />
            <SwitchRow
                icon={Sun}
                label="Screen on while charging"
                isOn={keepAwake}
                onChange={(isOn) => dispatch(settingsChanged({ keepAwake: isOn }))}
            />
            <LinkRow
                icon={Music}
                label="Sleep music"
                value={sleepMusicName}
                onPress={onSleepMusicPress}
            />
        </Card>
    );
};

export default NightClockSettings;
