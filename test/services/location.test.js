import {
    getCurrentPositionAsync,
    getForegroundPermissionsAsync,
    getLastKnownPositionAsync,
    hasServicesEnabledAsync,
    requestForegroundPermissionsAsync
} from "expo-location";

import { location } from "@/services/location";

jest.mock("expo-location", () => ({
    Accuracy: { Low: 2 },
    getCurrentPositionAsync: jest.fn(),
    getForegroundPermissionsAsync: jest.fn(),
    getLastKnownPositionAsync: jest.fn(),
    hasServicesEnabledAsync: jest.fn(),
    requestForegroundPermissionsAsync: jest.fn()
}));

beforeEach(() => {
    jest.useFakeTimers();
    jest.clearAllMocks();
    hasServicesEnabledAsync.mockResolvedValue(true);
    getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
    getLastKnownPositionAsync.mockResolvedValue(null);
    getCurrentPositionAsync.mockResolvedValue({
        coords: { latitude: 53.5, longitude: 10 }
    });
});

test("getPosition reads the current position if none is recent", async () => {
    expect(await location.getPosition()).toEqual({ position: { lat: 53.5, lon: 10 } });
});

test("getPosition prefers a recent position", async () => {
    getLastKnownPositionAsync.mockResolvedValue({
        coords: { latitude: 48, longitude: 11 }
    });

    expect(await location.getPosition()).toEqual({ position: { lat: 48, lon: 11 } });
});

test("getPosition shows no system dialog", async () => {
    await location.getPosition();

    expect(requestForegroundPermissionsAsync).not.toHaveBeenCalled();
    expect(getCurrentPositionAsync).toHaveBeenCalledWith({
        accuracy: 2,
        mayShowUserSettingsDialog: false
    });
});

test("getPosition reports a denied permission", async () => {
    getForegroundPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await location.getPosition()).toEqual({ failure: "denied" });
});

test("getPosition reports disabled location services", async () => {
    hasServicesEnabledAsync.mockResolvedValue(false);

    expect(await location.getPosition()).toEqual({ failure: "disabled" });
});

test("getPosition reports a native error as unavailable", async () => {
    getCurrentPositionAsync.mockRejectedValue(
        new Error("Current location is unavailable")
    );

    expect(await location.getPosition()).toEqual({ failure: "unavailable" });
});

test("getPosition times out after 10 s", async () => {
    getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
    const result = location.getPosition();

    await jest.advanceTimersByTimeAsync(10_000);

    expect(await result).toEqual({ failure: "unavailable" });
});

test("requestPermission asks for the foreground permission", async () => {
    await location.requestPermission();

    expect(requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);
});
