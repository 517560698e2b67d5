/** Returns text such as "6 colors · 897 beads" for `beadCounts`, which has one count per color. */
export function formatBeadTotals(beadCounts, getText) {
    const totalCount = beadCounts.reduce((total, beadCount) => total + beadCount, 0);
    return `${getText('common.colorCount', { count: beadCounts.length })} · ${getText('common.beadCount', { count: totalCount })}`;
}
