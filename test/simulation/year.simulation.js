import { TIME_ZONES } from "../support/timeZones";
import { runSimulation } from "./runSimulation";

const RUNS = ["android", "ios"]
    .flatMap((platform) => TIME_ZONES.map((timeZone) => ({ platform, timeZone })))
    .map((run, index) => ({ ...run, seed: index + 1 }));

let totalRingCount = 0;

test.each(RUNS)(
    "a year on $platform in $timeZone has no lost, late or doubled ring",
    async (run) => {
        const { ringCount, mismatch } = await runSimulation({ ...run, dayCount: 365 });
        totalRingCount += ringCount;

        expect(mismatch).toBeNull();
    }
);

test("the runs cover at least 10,000 rings", () => {
    process.stdout.write(`${totalRingCount} rings\n`);

    expect(totalRingCount).toBeGreaterThanOrEqual(10_000);
});
