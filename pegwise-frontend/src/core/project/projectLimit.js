export const FREE_PROJECT_LIMIT = 10;

/** Returns whether the user may create, import or duplicate one more project. Samples never count. */
export function canAddProject({ summaries, isUnlimited }) {
    return isUnlimited || summaries.filter((summary) => !summary.isSample).length < FREE_PROJECT_LIMIT;
}
