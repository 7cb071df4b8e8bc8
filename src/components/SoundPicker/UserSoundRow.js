import Pencil from "lucide-react-native/icons/pencil";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import { selectIsSoundMissing } from "@/state/selectors/soundSelectors";
import { colors, spacing } from "@/theme/tokens";

import IconButton from "../IconButton";
import RadioRow from "../RadioRow";
import { USER_SOUND_KINDS } from "./userSoundKinds";

const MISSING_ROW_PROPS = {
    icon: TriangleAlert,
    iconColor: colors.errorText,
    description: "File missing. Add it again."
};

const UserSoundRow = ({ sound, isSelected, onSelect, onEdit }) => {
    const isMissing = useSelector((state) => selectIsSoundMissing(state, sound.id));

    return (
        <View style={styles.row}>
            <View style={styles.choice}>
                <RadioRow
                    icon={USER_SOUND_KINDS[sound.kind].icon}
                    label={sound.name}
                    description={sound.streamUrl && new URL(sound.streamUrl).hostname}
                    isSelected={isSelected}
                    onPress={() => onSelect(sound.id)}
                    {...(isMissing && MISSING_ROW_PROPS)}
                />
            </View>
            <IconButton
                variant="plain"
                label={`Edit ${sound.name}`}
                icon={Pencil}
                onPress={() => onEdit(sound)}
            />
        </View>
    );
};

const styles = StyleSheet.create({
    row: {
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.sm,
        marginRight: -spacing.sm
    },
    choice: { flex: 1 }
});

export default UserSoundRow;
