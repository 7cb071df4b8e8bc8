import { useRef } from "react";
import { StyleSheet, View } from "react-native";

import {
    BUILTIN_SOUNDS,
    NO_SOUND_ID,
    SOUND_CATEGORIES,
    findBuiltinSound
} from "@/domain/sounds/builtinSounds";
import { spacing } from "@/theme/tokens";

import Card from "../Card";
import RadioRow from "../RadioRow";
import ScrollContent from "../ScrollContent";
import SectionTitle from "../SectionTitle";
import SoundTileGrid from "../SoundTileGrid";
import { getSoundIcon } from "../soundIcons";

/** Opens scrolled to the category of the selected sound. */
const BuiltinSoundsTab = ({ purpose, selectedSoundId, onSelect }) => {
    const scrollViewRef = useRef(null);
    const initialCategoryRef = useRef(findBuiltinSound(selectedSoundId)?.category);
    const sounds = BUILTIN_SOUNDS.filter(({ purposes }) => purposes.includes(purpose));

    const handleSectionLayout = (category, { y }) => {
        if (category !== initialCategoryRef.current) return;

        initialCategoryRef.current = null;
        if (category !== SOUND_CATEGORIES[0].value)
            scrollViewRef.current.scrollTo({ y, animated: false });
    };

    return (
        <ScrollContent ref={scrollViewRef}>
            {purpose === "wake" && (
                <Card>
                    <RadioRow
                        icon={getSoundIcon(NO_SOUND_ID)}
                        label="None"
                        description="Light and vibration only"
                        isSelected={selectedSoundId === NO_SOUND_ID}
                        onPress={() => onSelect(NO_SOUND_ID)}
                    />
                </Card>
            )}
            {SOUND_CATEGORIES.map(({ value, label }) => (
                <View
                    key={value}
                    onLayout={({ nativeEvent }) =>
                        handleSectionLayout(value, nativeEvent.layout)
                    }
                    style={styles.section}
                >
                    <SectionTitle>{label}</SectionTitle>
                    <SoundTileGrid
                        role="radio"
                        sounds={sounds.filter(({ category }) => category === value)}
                        selectedIds={[selectedSoundId]}
                        onPress={onSelect}
                    />
                </View>
            ))}
        </ScrollContent>
    );
};

const styles = StyleSheet.create({ section: { gap: spacing.md } });

export default BuiltinSoundsTab;
