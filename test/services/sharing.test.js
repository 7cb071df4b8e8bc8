import { shareAsync } from "expo-sharing";
import { PixelRatio, Platform } from "react-native";
import { captureRef } from "react-native-view-shot";

import { sharing } from "@/services/sharing";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("react-native-view-shot", () => ({ captureRef: jest.fn() }));

const VIEW = {};
const SIZE = { width: 1080, height: 810 };

test("captureView passes pixels on Android and points on iOS", async () => {
    jest.spyOn(PixelRatio, "get").mockReturnValue(3);
    const expectedSize = Platform.select({
        android: { width: 1080, height: 810 },
        ios: { width: 360, height: 270 }
    });

    await sharing.captureView(VIEW, SIZE);

    expect(captureRef).toHaveBeenLastCalledWith(VIEW, { format: "png", ...expectedSize });
});

test("captureView rejects when the capture fails", async () => {
    captureRef.mockRejectedValueOnce(new Error("No view found"));

    await expect(sharing.captureView(VIEW, SIZE)).rejects.toThrow("No view found");
});

test("shareImage opens the share sheet with a PNG", async () => {
    await sharing.shareImage("file:///cache/card.png");

    expect(shareAsync).toHaveBeenLastCalledWith("file:///cache/card.png", {
        mimeType: "image/png"
    });
});

test("shareImage rejects when the share sheet fails", async () => {
    shareAsync.mockRejectedValueOnce(new Error("Failed to share the file"));

    await expect(sharing.shareImage("file:///cache/card.png")).rejects.toThrow(
        "Failed to share the file"
    );
});
