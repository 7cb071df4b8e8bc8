import Users from "lucide-react-native/icons/users";
import Vibrate from "lucide-react-native/icons/vibrate";
import Zap from "lucide-react-native/icons/zap";

import Card from "@/components/Card";
import FieldError from "@/components/FieldError";
import Row from "@/components/Row";
import SwitchRow from "@/components/SwitchRow";
import { getVolumeLimit } from "@/domain/alarm";
import { formatPercent } from "@/utils/format";

const QUIET_VOLUME = formatPercent(getVolumeLimit({ maxVolume: 1, quietMode: true }));

const SignalCard = ({ draft: { alarm, changeFields, changePulsedLight }, error }) => (
    <>
        <Card>
            <SwitchRow
                icon={Users}
                label="Quiet mode"
                description={`Lets a partner sleep: light, vibration and ${QUIET_VOLUME} volume at most`}
                isOn={alarm.quietMode}
                onChange={(quietMode) => changeFields({ quietMode })}
            />
            <SwitchRow
                icon={Zap}
                label="Pulsed light"
                description="The screen flashes, so you can wake without sound"
                isOn={alarm.pulsedLight}
                onChange={changePulsedLight}
            />
            {alarm.quietMode || alarm.pulsedLight ? (
                <Row
                    icon={Vibrate}
                    label="Vibration"
                    value={alarm.quietMode ? "On in quiet mode" : "On with pulsed light"}
                />
            ) : (
                <SwitchRow
                    icon={Vibrate}
                    label="Vibration"
                    isOn={alarm.vibrate}
                    onChange={(vibrate) => changeFields({ vibrate })}
                />
            )}
        </Card>
        <FieldError message={error} />
    </>
);

export default SignalCard;
