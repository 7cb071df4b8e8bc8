import { getBrightnessAsync, setBrightnessAsync } from "expo-brightness";

import { brightness } from "@/services/brightness";

jest.mock("expo-brightness", () => ({
    getBrightnessAsync: jest.fn(),
    setBrightnessAsync: jest.fn()
}));

beforeEach(() => jest.resetAllMocks());

test("restoreLevel returns to the level before the first change", async () => {
    getBrightnessAsync.mockResolvedValueOnce(0.4).mockResolvedValue(0.1);
    await brightness.setLevel(0.1);
    await brightness.setLevel(1);

    await brightness.restoreLevel();

    expect(setBrightnessAsync).toHaveBeenLastCalledWith(0.4);
});

test("restoreLevel does nothing without an earlier change", async () => {
    await brightness.restoreLevel();

    expect(setBrightnessAsync).not.toHaveBeenCalled();
});
