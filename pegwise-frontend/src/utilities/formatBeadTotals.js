/** Returns text such as "6 colors · 897 beads" for `beadCounts`, which has one count per color. */
export function formatBeadTotals(beadCounts, getText) {
    const totalCount = beadCounts.reduce((total, beadCount) => total + beadCount, 0);
    // No-break spaces keep the number and its unit on one line.
    const beadCountText = getText('common.beadCount', { count: totalCount }).replaceAll(' ', '\u00A0');
    return `${getText('common.colorCount', { count: beadCounts.length })} · ${beadCountText}`;
}
