import { useState } from "react";
import { Pressable, StyleSheet, Text, View } from "react-native";

import { DEV_COMMANDS } from "./devCommands";

/** Wraps the app and adds a collapsed panel of DEV_COMMANDS at the left edge. */
const DevShell = ({ children }) => {
    const [isExpanded, setIsExpanded] = useState(false);

    return (
        <View style={styles.shell}>
            {children}
            <View testID="dev-panel" style={styles.panel}>
                <Pressable
                    role="button"
                    aria-label="Dev panel"
                    hitSlop={12}
                    onPress={() => setIsExpanded(!isExpanded)}
                >
                    <Text style={styles.handle}>{isExpanded ? "‹ Close" : "›"}</Text>
                </Pressable>
                {isExpanded &&
                    DEV_COMMANDS.map(({ label, runCommand }) => (
                        <Pressable key={label} role="button" onPress={runCommand}>
                            <Text style={styles.command}>{label}</Text>
                        </Pressable>
                    ))}
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    shell: { flex: 1 },
    panel: {
        position: "absolute",
        left: 0,
        top: "30%",
        borderTopRightRadius: 8,
        borderBottomRightRadius: 8,
        backgroundColor: "#000000cc"
    },
    handle: { paddingVertical: 12, paddingHorizontal: 5, color: "#ffffff" },
    command: { padding: 12, color: "#ffffff" }
});

export default DevShell;
