import { useMustStayInForeground } from "@/hooks/useMustStayInForeground";

import AppText from "../AppText";

/** Renders nothing unless the next alarm needs the app in the foreground. */
const KeepOpenNotice = () =>
    useMustStayInForeground() && (
        <AppText variant="caption" align="center">
            Keep Slowdawn open for your sunrise.
        </AppText>
    );

export default KeepOpenNotice;
