import { useRouter } from "expo-router";
import Settings from "lucide-react-native/icons/settings";
import { StyleSheet, View } from "react-native";

import IconButton from "@/components/IconButton";
import WeatherChip from "@/components/Weather/WeatherChip";
import { spacing } from "@/theme/tokens";

/** `children` fill the space between the weather and Settings. */
const HomeToolbar = ({ children }) => {
    const router = useRouter();

    return (
        <View style={styles.toolbar}>
            <WeatherChip />
            <View style={styles.middle}>{children}</View>
            <IconButton
                label="Settings"
                icon={Settings}
                onPress={() => router.navigate("/settings")}
            />
        </View>
    );
};

const styles = StyleSheet.create({
    toolbar: {
        flexDirection: "row",
        alignItems: "flex-start",
        gap: spacing.sm,
        paddingTop: spacing.md,
        paddingBottom: spacing.sm,
        paddingHorizontal: spacing.screen
    },
    middle: { flex: 1 }
});

export default HomeToolbar;
