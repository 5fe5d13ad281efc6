// A font or sound becomes its path, so that the stand-in for expo-asset can serve the real file.
module.exports = {
  process: (_source, path) => ({ code: `module.exports = ${JSON.stringify(path)};` }),
};
