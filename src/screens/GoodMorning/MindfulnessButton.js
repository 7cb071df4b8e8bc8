import { useRouter } from "expo-router";
import Play from "lucide-react-native/icons/play";
import { StyleSheet } from "react-native";
import { useDispatch } from "react-redux";

import Button from "@/components/Button";
import { findMeditation } from "@/domain/meditations";
import { useLayout } from "@/hooks/useLayout";
import { playMeditation } from "@/state/thunks/playMeditation";
import { colors } from "@/theme/tokens";

const MORNING_MEDITATION_ID = "first-light";

const MindfulnessButton = () => {
    const dispatch = useDispatch();
    const router = useRouter();
    const { isCompact } = useLayout();

    const handlePress = () => {
        dispatch(playMeditation(findMeditation(MORNING_MEDITATION_ID)));
        router.replace(`/meditation/${MORNING_MEDITATION_ID}`);
    };

    return (
        <Button
            isSmall={isCompact}
            variant="secondary"
            icon={Play}
            label="Morning mindfulness"
            onPress={handlePress}
            style={styles.button}
        />
    );
};

const styles = StyleSheet.create({ button: { backgroundColor: colors.surface } });

export default MindfulnessButton;
