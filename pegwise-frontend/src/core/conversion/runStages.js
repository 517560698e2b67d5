/**
 * Passes `input` through each `runStage(value, scheduler)` of `stages` and returns the last result. Falsy entries are
 * skipped, and the others get equal shares of the progress.
 */
export async function runStages(input, scheduler, stages) {
    const enabledStages = stages.filter(Boolean);
    const stageCount = enabledStages.length;
    let value = input;
    for (const [stageIndex, runStage] of enabledStages.entries()) {
        value = await runStage(value, scheduler.createStage(stageIndex / stageCount, (stageIndex + 1) / stageCount));
    }
    return value;
}
