import { StyleSheet, View } from "react-native";

import PermissionBanner from "@/components/PermissionBanner";
import ScrollContent from "@/components/ScrollContent";
import { useLayout } from "@/hooks/useLayout";
import { spacing } from "@/theme/tokens";

/** Puts `timeSection` above the fields in `children`, or beside them in landscape. */
const EditorLayout = ({ timeSection, children }) => {
    const { isLandscape } = useLayout();

    return (
        <View style={styles.columns}>
            {isLandscape && <View style={styles.timeColumn}>{timeSection}</View>}
            <View style={styles.fieldColumn}>
                <ScrollContent>
                    <PermissionBanner />
                    {!isLandscape && timeSection}
                    {children}
                </ScrollContent>
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    columns: { flex: 1, flexDirection: "row" },
    timeColumn: {
        justifyContent: "center",
        width: "42%",
        minWidth: 284,
        paddingLeft: spacing.screen,
        paddingBottom: spacing.xl,
        overflow: "hidden"
    },
    fieldColumn: { flex: 1 }
});

export default EditorLayout;
