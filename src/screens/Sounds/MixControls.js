import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";
import { StyleSheet, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import ChipGroup from "@/components/ChipGroup";
import IconButton from "@/components/IconButton";
import KeepOpenNotice from "@/components/Playback/KeepOpenNotice";
import { playbackStopped, selectIsPlaying } from "@/state/reducers/playbackReducer";
import { selectTimeFormat } from "@/state/reducers/settingsReducer";
import { selectSleepSettings } from "@/state/reducers/sleepSettingsReducer";
import { changeMix, playMix } from "@/state/thunks/mixThunks";
import { sizes, spacing } from "@/theme/tokens";
import { formatTimeOfDay } from "@/utils/format";

const MixControls = ({ onStopTimePress }) => {
    const dispatch = useDispatch();
    const timeFormat = useSelector(selectTimeFormat);
    const { mixLayers, hasMixStopTime, mixStopTimeMinutes } =
        useSelector(selectSleepSettings);
    const isPlaying = useSelector((state) => selectIsPlaying(state, "mix"));
    const stopTimeLabel = hasMixStopTime
        ? `Until ${formatTimeOfDay(mixStopTimeMinutes, timeFormat)}`
        : "Stop at…";

    const handleSelect = (value) =>
        value === "stopTime"
            ? onStopTimePress()
            : dispatch(changeMix({ hasMixStopTime: false }));

    // Loops have no position to keep, so Pause releases their players.
    const togglePlayback = () => dispatch(isPlaying ? playbackStopped() : playMix());

    return (
        <>
            <View style={styles.row}>
                <View style={styles.chips}>
                    <ChipGroup
                        label="How long to play"
                        options={[
                            { value: "allNight", label: "All night" },
                            { value: "stopTime", label: stopTimeLabel }
                        ]}
                        selectedValue={hasMixStopTime ? "stopTime" : "allNight"}
                        onSelect={handleSelect}
                    />
                </View>
                <IconButton
                    isFilled
                    variant="primary"
                    size={sizes.row}
                    label={isPlaying ? "Pause" : "Play"}
                    icon={isPlaying ? Pause : Play}
                    disabled={mixLayers.length === 0}
                    onPress={togglePlayback}
                />
            </View>
            {isPlaying && <KeepOpenNotice />}
        </>
    );
};

const styles = StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
    chips: { flex: 1 }
});

export default MixControls;
