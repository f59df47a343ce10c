// A data asset resolves to its file path, which the test AssetReader reads from disk.
module.exports = {
  process: (_source, filePath) => ({ code: `module.exports = ${JSON.stringify(filePath)};` }),
};
