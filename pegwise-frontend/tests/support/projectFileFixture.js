import fixtureContent from '../fixtures/projectFileVersion1.json';

/** Returns the text of the version 1 project file, after `changeContent` has mutated a copy of its JSON value. */
export function createProjectFileText(changeContent = () => {}) {
    const content = structuredClone(fixtureContent);
    changeContent(content);
    return JSON.stringify(content);
}
