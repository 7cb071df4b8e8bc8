import { useSelector } from "react-redux";

import PermissionBanner, {
    selectHasPermissionBanner
} from "@/components/PermissionBanner";
import {
    selectSnoozedRings,
    selectUnacknowledgedMisses
} from "@/state/selectors/ringSelectors";

import MissedNotice from "./MissedNotice";
import ScreenLockNotice from "./ScreenLockNotice";
import SnoozeNotice from "./SnoozeNotice";

/** Returns Home's banners as keyed elements, most urgent first. */
export const useNotices = ({ hasLockWarning }) => {
    const hasPermissionBanner = useSelector(selectHasPermissionBanner);
    const snoozedRings = useSelector(selectSnoozedRings);
    const missedEvents = useSelector(selectUnacknowledgedMisses);

    return [
        hasPermissionBanner && <PermissionBanner key="permission" />,
        ...snoozedRings.map(({ ringEvent }) => (
            <SnoozeNotice key={ringEvent.id} ringEvent={ringEvent} />
        )),
        missedEvents.length > 0 && (
            <MissedNotice key="missed" missedEvents={missedEvents} />
        ),
        hasLockWarning && <ScreenLockNotice key="screenLock" />
    ].filter(Boolean);
};
