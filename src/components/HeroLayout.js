import { StyleSheet, View } from "react-native";

import { useLayout } from "@/hooks/useLayout";
import { sizes, spacing } from "@/theme/tokens";

import ScrollContent from "./ScrollContent";

/** Puts `hero` above the controls in `children`, or beside them in landscape. */
const HeroLayout = ({ hero, children }) => {
    const { isLandscape } = useLayout();

    return (
        <ScrollContent isWide style={isLandscape && styles.landscape}>
            <View style={[styles.hero, isLandscape && styles.column]}>{hero}</View>
            <View
                style={[
                    styles.controls,
                    isLandscape && [styles.column, styles.landscapeControls]
                ]}
            >
                {children}
            </View>
        </ScrollContent>
    );
};

const styles = StyleSheet.create({
    landscape: { flexDirection: "row", gap: spacing.xl },
    column: { flexGrow: 1, flexShrink: 1, flexBasis: 0 },
    hero: { flexGrow: 1, alignItems: "center", gap: spacing.md },
    controls: {
        alignSelf: "center",
        width: "100%",
        maxWidth: sizes.panelWidth,
        gap: spacing.md
    },
    landscapeControls: { alignSelf: "flex-end" }
});

export default HeroLayout;
