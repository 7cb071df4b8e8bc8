import { View } from "react-native";

import AppText from "@/components/AppText";
import ProgressRing from "@/components/ProgressRing";
import { useLayout } from "@/hooks/useLayout";
import { spacing } from "@/theme/tokens";

const NapDial = ({ minuteCount, caption, progress }) => {
    const { width, height, isLandscape, isCompact } = useLayout();
    const size = Math.round(
        isLandscape ? Math.min(height * 0.54, 340) : Math.min(width * 0.68, height * 0.32)
    );

    return (
        <View
            accessible
            role="timer"
            aria-label={`${minuteCount} ${caption}`}
            style={!isCompact && { marginTop: spacing.screen }}
        >
            <ProgressRing progress={progress} size={size}>
                <AppText
                    variant="display"
                    style={{ fontSize: size * 0.4, lineHeight: size * 0.44 }}
                >
                    {minuteCount}
                </AppText>
                <AppText maxFontSizeMultiplier={1.2}>{caption}</AppText>
            </ProgressRing>
        </View>
    );
};

export default NapDial;
