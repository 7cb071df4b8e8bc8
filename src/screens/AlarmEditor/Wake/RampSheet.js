import Hourglass from "lucide-react-native/icons/hourglass";
import Sunrise from "lucide-react-native/icons/sunrise";
import TrendingUp from "lucide-react-native/icons/trending-up";

import Card from "@/components/Card";
import Row from "@/components/Row";
import Sheet from "@/components/Sheet";
import SwitchRow from "@/components/SwitchRow";
import { DEFAULT_ALARM, getSunriseLeadMin, hasSound } from "@/domain/alarm";
import { ALARM_RANGES } from "@/domain/schemas/alarmSchema";

import MinutesSlider from "./MinutesSlider";
import WakeTimeline from "./WakeTimeline";

const RampSheet = ({ draft: { alarm, changeFields }, onClose }) => {
    const leadMin = getSunriseLeadMin(alarm);
    const changeLead = (sunriseLeadMin) => changeFields({ sunriseLeadMin });

    return (
        <Sheet title="Sunrise and fade-in" onClose={onClose}>
            <Card>
                <WakeTimeline alarm={alarm} />
                {alarm.quietMode ? (
                    <Row icon={Sunrise} label="Sunrise" value="On in quiet mode" />
                ) : (
                    <SwitchRow
                        icon={Sunrise}
                        label="Sunrise"
                        isOn={leadMin > 0}
                        onChange={(isOn) =>
                            changeLead(isOn ? DEFAULT_ALARM.sunriseLeadMin : 0)
                        }
                    />
                )}
                {leadMin > 0 && (
                    <MinutesSlider
                        icon={Hourglass}
                        label="Sunrise length"
                        range={ALARM_RANGES.sunriseLeadMin}
                        value={leadMin}
                        onChange={changeLead}
                    />
                )}
                {hasSound(alarm) && (
                    <MinutesSlider
                        icon={TrendingUp}
                        label="Sound fade-in"
                        range={ALARM_RANGES.rampMin}
                        value={alarm.rampMin}
                        onChange={(rampMin) => changeFields({ rampMin })}
                    />
                )}
            </Card>
        </Sheet>
    );
};

export default RampSheet;
