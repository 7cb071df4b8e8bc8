import { StyleSheet, View } from "react-native";

/** Fills its parent with decorative layers that take no touches and are hidden from screen readers. */
const SceneryFrame = ({ palette, children }) => (
    <View
        aria-hidden
        testID="scenery"
        style={[
            StyleSheet.absoluteFill,
            styles.frame,
            { backgroundColor: palette.sky[1] }
        ]}
    >
        {children}
    </View>
);

const styles = StyleSheet.create({
    frame: { overflow: "hidden", pointerEvents: "none" }
});

export default SceneryFrame;
