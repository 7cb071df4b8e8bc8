import { LinearGradient } from "expo-linear-gradient";
import { useIsFocused } from "expo-router";
import Sun from "lucide-react-native/icons/sun";
import SunDim from "lucide-react-native/icons/sun-dim";
import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import AppText from "@/components/AppText";
import HiddenSystemBars from "@/components/HiddenSystemBars";
import Icon from "@/components/Icon";
import IconButton from "@/components/IconButton";
import RangeSlider from "@/components/RangeSlider";
import Screen from "@/components/Screen";
import { useBrightness } from "@/hooks/useBrightness";
import { useGoBack } from "@/hooks/useGoBack";
import { useKeepAwake } from "@/hooks/useKeepAwake";
import { radii, sizes, spacing } from "@/theme/tokens";
import { formatPercent } from "@/utils/format";

const INITIAL_PERCENT = 10;
const PERCENT_RANGE = { minimum: 1, maximum: 100 };

const DIM_GRADIENT = ["#d98a3d", "#b85f22", "#5e290c"];
const BRIGHT_GRADIENT = ["#fff1d6", "#ffd08a", "#e08a3a"];
const GRADIENT_LOCATIONS = [0, 0.6, 1];
const CONTROL_FILL = "rgba(46, 18, 2, 0.72)";
const CONTROL_COLOR = "#ffe6c4";

const TorchScreen = () => {
    const goBack = useGoBack();
    const isFocused = useIsFocused();
    const [percent, setPercent] = useState(INITIAL_PERCENT);
    const level = percent / 100;

    useBrightness("torch", isFocused ? level : null);
    useKeepAwake(isFocused);

    const background = (
        <LinearGradient
            colors={DIM_GRADIENT}
            locations={GRADIENT_LOCATIONS}
            style={StyleSheet.absoluteFill}
        >
            <LinearGradient
                colors={BRIGHT_GRADIENT}
                locations={GRADIENT_LOCATIONS}
                style={[StyleSheet.absoluteFill, { opacity: level ** 2 }]}
            />
        </LinearGradient>
    );

    return (
        <Screen background={background}>
            {isFocused && <HiddenSystemBars />}
            <View style={styles.layout}>
                <IconButton
                    label="Close"
                    icon={X}
                    onPress={goBack}
                    style={styles.close}
                />
                <View style={styles.panel}>
                    <AppText
                        aria-hidden
                        variant="headline"
                        align="center"
                        color={CONTROL_COLOR}
                    >
                        {formatPercent(level)}
                    </AppText>
                    <View style={styles.sliderRow}>
                        <Icon glyph={SunDim} color={CONTROL_COLOR} />
                        <RangeSlider
                            label="Brightness"
                            range={PERCENT_RANGE}
                            value={percent}
                            color={CONTROL_COLOR}
                            onChange={setPercent}
                        />
                        <Icon glyph={Sun} size={24} color={CONTROL_COLOR} />
                    </View>
                </View>
            </View>
        </Screen>
    );
};

const styles = StyleSheet.create({
    layout: {
        flex: 1,
        justifyContent: "space-between",
        padding: spacing.screen,
        paddingTop: spacing.md
    },
    close: { backgroundColor: CONTROL_FILL },
    panel: {
        alignSelf: "center",
        width: "100%",
        maxWidth: sizes.panelWidth,
        paddingHorizontal: spacing.screen,
        paddingTop: spacing.lg,
        paddingBottom: spacing.sm,
        borderRadius: radii.card,
        backgroundColor: CONTROL_FILL
    },
    sliderRow: { flexDirection: "row", alignItems: "center", gap: spacing.md }
});

export default TorchScreen;
