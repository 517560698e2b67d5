/** Makes an imported asset `{ uri }` with its path, so that the test `assetLoader` reads the real file. */
module.exports = {
    process: (_source, filePath) => ({ code: `module.exports = ${JSON.stringify({ uri: filePath })};` }),
};
