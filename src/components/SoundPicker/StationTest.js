import { StyleSheet, View } from "react-native";

import { validateInput } from "@/domain/schemas/fields";
import { stationTestSchema } from "@/domain/schemas/soundSchema";
import { spacing } from "@/theme/tokens";

import Button from "../Button";
import PreviewStatus from "./PreviewStatus";

/** Plays the unsaved `station`. Calls `onInvalid(errors)` if its address is not valid. */
const StationTest = ({ station, preview, onInvalid }) => {
    const startTest = () => {
        const { output, errors } = validateInput(stationTestSchema, station);
        if (errors) onInvalid(errors);
        else preview.startPreview({ ...station, ...output });
    };

    return (
        <View style={styles.row}>
            <View style={styles.status}>
                <PreviewStatus
                    preview={preview}
                    idleText="A direct stream, or an .m3u or .pls list"
                />
            </View>
            <Button
                isSmall
                variant="secondary"
                label={preview.isRunning ? "Stop" : "Test"}
                onPress={preview.isRunning ? preview.stopPreview : startTest}
            />
        </View>
    );
};

const styles = StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
    status: { flex: 1, marginLeft: spacing.xs }
});

export default StationTest;
