import { StyleSheet, View } from "react-native";
import { Circle } from "react-native-progress";

import { colors } from "@/theme/tokens";

const ProgressRing = ({ progress, size, children }) => (
    <View>
        <Circle
            aria-hidden
            animated={false}
            progress={progress}
            size={size}
            thickness={4}
            borderWidth={0}
            strokeCap="round"
            color={colors.accent}
            unfilledColor={colors.control}
            fill="none"
        />
        <View style={[StyleSheet.absoluteFill, styles.content]}>{children}</View>
    </View>
);

const styles = StyleSheet.create({
    content: { alignItems: "center", justifyContent: "center" }
});

export default ProgressRing;
