import { useRouter } from "expo-router";
import AlarmClock from "lucide-react-native/icons/alarm-clock";
import AudioWaveform from "lucide-react-native/icons/audio-waveform";
import Bed from "lucide-react-native/icons/bed";
import CloudSun from "lucide-react-native/icons/cloud-sun";
import Flashlight from "lucide-react-native/icons/flashlight";
import Flower2 from "lucide-react-native/icons/flower-2";
import Hourglass from "lucide-react-native/icons/hourglass";
import Sunset from "lucide-react-native/icons/sunset";
import Wind from "lucide-react-native/icons/wind";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import AppText from "@/components/AppText";
import Icon from "@/components/Icon";
import Touchable from "@/components/Touchable";
import { useLayout } from "@/hooks/useLayout";
import { colors, radii, sizes, spacing } from "@/theme/tokens";
import { clamp } from "@/utils/math";

import { hasLargeText } from "./hasLargeText";

const FEATURES = [
    { label: "Alarms", icon: AlarmClock, route: "/alarms" },
    { label: "Nap", icon: Bed, route: "/nap" },
    { label: "Sleep timer", icon: Sunset, route: "/sleep-timer" },
    { label: "Sounds", icon: AudioWaveform, route: "/sounds" },
    { label: "Breathing", icon: Wind, route: "/breathing" },
    { label: "Meditation", icon: Flower2, route: "/meditation" },
    { label: "Torch", icon: Flashlight, route: "/torch" },
    { label: "Weather", icon: CloudSun, route: "/weather" },
    { label: "Countdowns", icon: Hourglass, route: "/countdowns" }
];

const MAX_CELL_WIDTH = 104;

const getColumnCount = ({ isLandscape, fontScale }) => {
    if (hasLargeText(fontScale)) return isLandscape ? 5 : 3;
    return isLandscape ? 9 : 5;
};

const FeatureGrid = () => {
    const router = useRouter();
    const layout = useLayout();
    const insets = useSafeAreaInsets();
    const columnCount = getColumnCount(layout);
    const gridWidth = Math.min(
        layout.width - insets.left - insets.right,
        columnCount * MAX_CELL_WIDTH * layout.fontScale
    );
    const cellWidth = (gridWidth - spacing.lg) / columnCount;
    const diameter = clamp(cellWidth * 0.6, sizes.touchTarget, sizes.button);
    const fontSize = clamp(cellWidth / layout.fontScale / 6, 11, 15);

    const renderFeature = ({ label, icon, route }) => (
        <Touchable
            key={route}
            onPress={() => router.navigate(route)}
            style={[styles.cell, { minWidth: cellWidth }]}
        >
            <View style={[styles.circle, { width: diameter, height: diameter }]}>
                <Icon glyph={icon} size={diameter * 0.45} />
            </View>
            <AppText variant="caption" style={{ fontSize }}>
                {label}
            </AppText>
        </Touchable>
    );

    return (
        <View style={[styles.grid, { width: gridWidth }]}>
            {FEATURES.map(renderFeature)}
        </View>
    );
};

const styles = StyleSheet.create({
    grid: {
        alignSelf: "center",
        flexDirection: "row",
        flexWrap: "wrap",
        justifyContent: "center",
        rowGap: spacing.sm
    },
    cell: { alignItems: "center", gap: spacing.xs },
    circle: {
        alignItems: "center",
        justifyContent: "center",
        borderRadius: radii.round,
        backgroundColor: colors.control
    }
});

export default FeatureGrid;
