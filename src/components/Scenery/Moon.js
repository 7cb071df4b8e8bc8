import { StyleSheet, View } from "react-native";
import { Path } from "react-native-svg";

import Glow from "./Glow";

const SIZE = 200;

const Moon = ({ x, y }) => (
    <View style={[styles.moon, { left: `${x * 100}%`, top: `${y * 100}%` }]}>
        <Glow color="#c9d3ff" size={SIZE} opacity={0.3}>
            <Path d="M0,-14 A14,14 0 1 0 14,1 A10.5,10.5 0 0 1 0,-14 Z" fill="#f1ecd9" />
        </Glow>
    </View>
);

const styles = StyleSheet.create({ moon: { position: "absolute", margin: -SIZE / 2 } });

export default Moon;
