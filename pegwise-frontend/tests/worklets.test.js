import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

// Jest and the browser have one thread, so no other test notices a worklet that fails on a phone's UI thread.

const SOURCE_DIRECTORY = join(require.resolve('../App.js'), '../src');

const workletPaths = readdirSync(SOURCE_DIRECTORY, { recursive: true }).filter(
    (path) => path.endsWith('.js') && readFileSync(join(SOURCE_DIRECTORY, path), 'utf8').includes("'worklet'"),
);

/** Returns the path of each captured function that is no worklet, and of each value declared after its worklet. */
function findInvalidCaptures(worklet, path) {
    return Object.entries(worklet?.__closure ?? {}).flatMap(([name, capture]) => {
        const isInvalid = capture === undefined || (typeof capture === 'function' && !capture.__workletHash);
        return isInvalid ? [`${path} > ${name}`] : findInvalidCaptures(capture, `${path} > ${name}`);
    });
}

test('findInvalidCaptures reports a captured function that is no worklet', () => {
    const getZero = () => 0;
    function callGetZero() {
        'worklet';
        return getZero();
    }

    expect(findInvalidCaptures(callGetZero, 'callGetZero')).toEqual(['callGetZero > getZero']);
});

test('every exported worklet captures only worklets and declared values', () => {
    const exportEntries = workletPaths.flatMap((path) =>
        Object.entries(jest.requireActual(join(SOURCE_DIRECTORY, path))),
    );

    expect(exportEntries.map(([name]) => name)).toContain('drawCanvasFrame');
    expect(exportEntries.flatMap(([name, value]) => findInvalidCaptures(value, name))).toEqual([]);
});
