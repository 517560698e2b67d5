/** Returns `items.map(mapItem)`, and lets `scheduler` yield between the items. */
export async function mapInSteps(items, mapItem, scheduler) {
    const results = [];
    await scheduler.runSteps(items.length, (index) => results.push(mapItem(items[index])));
    return results;
}
