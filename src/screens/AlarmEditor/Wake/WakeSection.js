import Clock from "lucide-react-native/icons/clock";
import Play from "lucide-react-native/icons/play";
import Sunrise from "lucide-react-native/icons/sunrise";
import TrendingUp from "lucide-react-native/icons/trending-up";
import { useSelector } from "react-redux";

import Card from "@/components/Card";
import LinkRow from "@/components/LinkRow";
import SectionTitle from "@/components/SectionTitle";
import VolumeRow from "@/components/VolumeRow";
import { getSoundIcon } from "@/components/soundIcons";
import { getSunriseLeadMin, hasSound } from "@/domain/alarm";
import { describeMinutes, describeSnoozeSettings } from "@/domain/alarmText";
import { SOUND_MISSING } from "@/domain/errors";
import { describeFallbackReason } from "@/domain/sounds/fallbackText";
import { PREVIEW_DURATION_MS } from "@/domain/wakePreview";
import { useServices } from "@/hooks/useServices";
import { selectIsSoundMissing, selectSoundName } from "@/state/selectors/soundSelectors";
import { colors } from "@/theme/tokens";
import { SECOND_MS } from "@/utils/time";

import Note from "../Note";
import SignalCard from "./SignalCard";
import WakeTimeline from "./WakeTimeline";

const WakeSection = ({ draft, errors, onOpen }) => {
    const { platform } = useServices();
    const { alarm, changeFields } = draft;
    const soundName = useSelector((state) => selectSoundName(state, alarm.soundId));
    const isSoundMissing = useSelector((state) =>
        selectIsSoundMissing(state, alarm.soundId)
    );

    return (
        <>
            <SectionTitle>Wake-up</SectionTitle>
            <Card>
                <WakeTimeline alarm={alarm} />
                <LinkRow
                    icon={Play}
                    iconColor={colors.accent}
                    label="Preview wake-up"
                    value={`${PREVIEW_DURATION_MS / SECOND_MS} s`}
                    onPress={() => onOpen("preview")}
                />
            </Card>
            {platform === "ios" && (
                <Note>
                    Keep Slowdawn open for sunrise, fade-in, own sounds and radio.
                </Note>
            )}
            <Card>
                <LinkRow
                    icon={Sunrise}
                    label="Sunrise"
                    value={describeMinutes(getSunriseLeadMin(alarm))}
                    onPress={() => onOpen("ramp")}
                />
                <LinkRow
                    icon={getSoundIcon(alarm.soundId)}
                    iconColor={isSoundMissing ? colors.errorText : colors.textSecondary}
                    label="Sound"
                    value={soundName}
                    description={isSoundMissing && describeFallbackReason(SOUND_MISSING)}
                    onPress={() => onOpen("sound")}
                />
                {hasSound(alarm) && (
                    <VolumeRow
                        label="Maximum volume"
                        volume={alarm.maxVolume}
                        onChange={(maxVolume) => changeFields({ maxVolume })}
                    />
                )}
                {hasSound(alarm) && (
                    <LinkRow
                        icon={TrendingUp}
                        label="Fade-in"
                        value={describeMinutes(alarm.rampMin)}
                        onPress={() => onOpen("ramp")}
                    />
                )}
                <LinkRow
                    icon={Clock}
                    label="Snooze"
                    value={describeSnoozeSettings(alarm)}
                    onPress={() => onOpen("snooze")}
                />
            </Card>
            <SignalCard draft={draft} error={errors.vibrate} />
        </>
    );
};

export default WakeSection;
