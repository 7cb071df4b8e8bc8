import { useSelector } from "react-redux";

import { selectIsAlarmDueSoon } from "@/state/selectors/selectIsAlarmDueSoon";

import { useServices } from "./useServices";

/** True on iOS with an alarm due within 12 h, whose light and ramp need the foreground. */
export const useMustStayInForeground = () => {
    const { platform } = useServices();
    return useSelector(selectIsAlarmDueSoon) && platform === "ios";
};
