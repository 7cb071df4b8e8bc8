import { useEffect, useState } from "react";
import { useSelector } from "react-redux";

import RingButton from "@/components/RingButton";
import RingScene from "@/components/RingScene";
import { getDisplayLabel } from "@/domain/alarm";
import { PREVIEW_DURATION_MS, getPreviewFrame } from "@/domain/wakePreview";
import { useBackButton } from "@/hooks/useBackButton";
import { useSecondClock } from "@/hooks/useSecondClock";
import { selectIsAppActive } from "@/state/reducers/deviceReducer";
import { selectTimeFormat } from "@/state/reducers/settingsReducer";
import { selectIsRingActive } from "@/state/selectors/ringSelectors";
import { formatTimeOfDayParts } from "@/utils/format";
import { SECOND_MS } from "@/utils/time";

import { usePreviewOutput } from "./usePreviewOutput";

const WakePreview = ({ draft: { alarm }, onClose }) => {
    const now = useSecondClock();
    const [startedAt] = useState(now);
    const timeFormat = useSelector(selectTimeFormat);
    const isAppActive = useSelector(selectIsAppActive);
    const isRingActive = useSelector(selectIsRingActive);
    const elapsedMs = now - startedAt;
    const remainingSeconds = Math.round((PREVIEW_DURATION_MS - elapsedMs) / SECOND_MS);
    const hasEnded = remainingSeconds <= 0 || isRingActive || !isAppActive;
    const { timeMinutes, output } = getPreviewFrame(alarm, elapsedMs);

    useBackButton(onClose);
    usePreviewOutput(output);
    useEffect(() => {
        if (hasEnded) onClose();
    }, [hasEnded, onClose]);

    return (
        <RingScene
            output={output}
            now={now}
            title={getDisplayLabel(alarm)}
            timeParts={formatTimeOfDayParts(timeMinutes, timeFormat)}
            subtitle={`Preview · ${remainingSeconds} s`}
            renderControls={(ringColors) => (
                <RingButton
                    label="Stop preview"
                    ringColors={ringColors}
                    onPress={onClose}
                />
            )}
        />
    );
};

export default WakePreview;
