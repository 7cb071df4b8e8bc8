const MAX_CLICK_DISTANCE = 10;

// react-native-web ignores snapToOffsets.
const WHEEL_SNAP_CSS = `
[data-testid^="wheel-"] > div { scroll-snap-type: y proximity }
[data-testid^="wheel-"] [tabindex] { scroll-snap-align: center }`;

/** Makes a browser behave as a phone does: a drag cancels the press, and wheels snap. */
export const emulatePhoneGestures = (document) => {
    let startX = 0;
    const recordStart = ({ clientX }) => {
        startX = clientX;
    };
    const cancelClickAfterDrag = (event) => {
        const isPointerClick = event.detail > 0;
        if (isPointerClick && Math.abs(event.clientX - startX) > MAX_CLICK_DISTANCE)
            event.stopPropagation();
    };

    document.addEventListener("pointerdown", recordStart, { capture: true });
    document.addEventListener("click", cancelClickAfterDrag, { capture: true });
    document.head.append(
        Object.assign(document.createElement("style"), { textContent: WHEEL_SNAP_CSS })
    );
};
