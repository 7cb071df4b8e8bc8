import Pause from "lucide-react-native/icons/pause";
import { StyleSheet } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import Banner from "@/components/Banner";
import Button from "@/components/Button";
import Card from "@/components/Card";
import HeroLayout from "@/components/HeroLayout";
import KeepOpenNotice from "@/components/Playback/KeepOpenNotice";
import VolumeRow from "@/components/VolumeRow";
import {
    playbackResumed,
    playbackStopped,
    selectPlayback
} from "@/state/reducers/playbackReducer";
import { selectRemainingMin } from "@/state/selectors/selectRemainingMin";
import { changeTimerVolume } from "@/state/thunks/sleepTimerThunks";
import { colors } from "@/theme/tokens";

import TimerReadout from "./TimerReadout";

const TimerControls = () => {
    const dispatch = useDispatch();
    const { status, layers, fadeOut } = useSelector(selectPlayback);
    const remainingMin = useSelector(selectRemainingMin);

    const readout = (
        <TimerReadout
            minuteCount={remainingMin}
            unitText={remainingMin === 1 ? "minute left" : "minutes left"}
            endAt={fadeOut.endAt}
        />
    );

    return (
        <HeroLayout hero={readout}>
            {status === "paused" && (
                <Banner
                    tone="notice"
                    icon={Pause}
                    title="Sound paused"
                    message="The timer keeps running."
                    action={{
                        label: "Resume",
                        onPress: () => dispatch(playbackResumed())
                    }}
                />
            )}
            {layers.length > 0 && (
                <Card>
                    <VolumeRow
                        volume={layers[0].volume}
                        onChange={(volume) => dispatch(changeTimerVolume(volume))}
                    />
                </Card>
            )}
            <Button
                variant="secondary"
                label="Stop"
                style={styles.stopButton}
                onPress={() => dispatch(playbackStopped())}
            />
            <KeepOpenNotice />
        </HeroLayout>
    );
};

// The opaque fill keeps the label readable over the bright horizon in landscape.
const styles = StyleSheet.create({ stopButton: { backgroundColor: colors.surface } });

export default TimerControls;
