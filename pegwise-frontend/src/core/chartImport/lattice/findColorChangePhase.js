const SCANLINE_COUNT = 61;
const SAMPLES_PER_PERIOD = 6;

/**
 * Returns the approximate phase at which colors change along x in `view`. Two adjacent windows of one period each
 * differ most when they coincide with cells. Lines, codes and holes add the same amount to both, so they cancel.
 */
export async function findColorChangePhase({ sampleLuma, width, height }, pitch, scheduler) {
    const sampleSpacing = pitch / SAMPLES_PER_PERIOD;
    const sampleCount = Math.floor(width / sampleSpacing);
    const startX = (sampleSpacing - width) / 2;
    const integrals = new Float32Array(sampleCount + 1);
    const changes = new Float64Array(SAMPLES_PER_PERIOD);
    await scheduler.runSteps(SCANLINE_COUNT, (scanlineIndex) => {
        const y = ((scanlineIndex + 0.5) / SCANLINE_COUNT - 0.5) * height;
        for (let index = 0; index < sampleCount; index++) {
            integrals[index + 1] = integrals[index] + sampleLuma(startX + index * sampleSpacing, y);
        }
        for (let index = SAMPLES_PER_PERIOD; index <= sampleCount - SAMPLES_PER_PERIOD; index++) {
            const change =
                integrals[index + SAMPLES_PER_PERIOD] - 2 * integrals[index] + integrals[index - SAMPLES_PER_PERIOD];
            changes[index % SAMPLES_PER_PERIOD] += change * change;
        }
    });
    const getComponent = (getWave) =>
        changes.reduce((sum, change, index) => sum + change * getWave((2 * Math.PI * index) / SAMPLES_PER_PERIOD), 0);
    return Math.atan2(getComponent(Math.sin), getComponent(Math.cos)) / (2 * Math.PI);
}
