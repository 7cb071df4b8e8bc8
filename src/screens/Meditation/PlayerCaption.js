import { StyleSheet } from "react-native";

import AppText from "@/components/AppText";
import FadeInView from "@/components/FadeInView";
import { getCaptionText, getClosingText } from "@/domain/meditations";
import { useLayout } from "@/hooks/useLayout";
import { sizes } from "@/theme/tokens";
import { clamp } from "@/utils/math";

const FADE_DURATION_MS = 600;

const getDisplayedText = ({ meditation, playback, showCaptions }) => {
    if (playback.status === "finished") return getClosingText(meditation);

    const captionText = getCaptionText(meditation, playback.positionSeconds);
    if (captionText === null) return meditation.description;
    return showCaptions ? captionText : null;
};

/** Joins the last two words with a no-break space, so that they wrap together. */
const joinLastWords = (text) => text.replace(/ (\S+)$/, "\u00a0$1");

/** Shows the description until the voice starts, then the captions, then a closing line. */
const PlayerCaption = (props) => {
    const { height, isCompact } = useLayout();
    const text = getDisplayedText(props);
    const fontSize = clamp(height * 0.031, 21, 36);
    if (text === null) return null;

    return (
        <FadeInView
            key={text}
            duration={FADE_DURATION_MS}
            style={[styles.caption, !isCompact && { marginTop: height * 0.05 }]}
        >
            <AppText
                variant="headline"
                align="center"
                style={{ fontSize, lineHeight: fontSize * 1.35 }}
            >
                {joinLastWords(text)}
            </AppText>
        </FadeInView>
    );
};

const styles = StyleSheet.create({
    caption: { width: "100%", maxWidth: sizes.contentWidth }
});

export default PlayerCaption;
