import { useRouter } from "expo-router";
import Settings from "lucide-react-native/icons/settings";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import AppText from "@/components/AppText";
import HeroLayout from "@/components/HeroLayout";
import IconButton from "@/components/IconButton";
import PermissionBanner from "@/components/PermissionBanner";
import SceneryBackground from "@/components/Scenery/SceneryBackground";
import Screen from "@/components/Screen";
import TimeText, { getFittingFontSize } from "@/components/TimeText";
import { useLayout } from "@/hooks/useLayout";
import { selectNow } from "@/state/reducers/clockReducer";
import { selectTimeFormat } from "@/state/reducers/settingsReducer";
import { PALETTES } from "@/theme/palettes";
import { spacing } from "@/theme/tokens";
import { formatLongDate, formatTimeParts } from "@/utils/format";

import FeatureGrid from "./FeatureGrid";
import RingNotices from "./RingNotices";

const HomeScreen = () => {
    const router = useRouter();
    const { width, height } = useLayout();
    const now = useSelector(selectNow);
    const timeFormat = useSelector(selectTimeFormat);
    const timeParts = formatTimeParts(now, timeFormat);

    const clock = (
        <View style={[styles.centered, { marginTop: height * 0.14 }]}>
            <AppText>{formatLongDate(now, timeFormat)}</AppText>
            <TimeText
                parts={timeParts}
                fontSize={getFittingFontSize(timeParts, Math.min(width, height) * 0.76)}
            />
        </View>
    );

    return (
        <Screen
            background={
                <SceneryBackground palette={PALETTES.night} moon={{ x: 0.8, y: 0.47 }} />
            }
        >
            <HeroLayout hero={clock}>
                <PermissionBanner />
                <RingNotices />
                <IconButton
                    label="Settings"
                    icon={Settings}
                    onPress={() => router.navigate("/settings")}
                />
                <FeatureGrid />
            </HeroLayout>
        </Screen>
    );
};

const styles = StyleSheet.create({ centered: { alignItems: "center", gap: spacing.xs } });

export default HomeScreen;
