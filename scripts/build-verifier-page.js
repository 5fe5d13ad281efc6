const { execFileSync } = require("node:child_process");
const { join } = require("node:path");

/** Writes dist/verifier/index.html, for Metro and Jest, which cannot load TypeScript themselves. */
module.exports = () => {
  execFileSync(process.execPath, [require.resolve("tsx/cli"), "verifier/build.ts"], {
    cwd: join(__dirname, ".."),
    stdio: ["ignore", "ignore", "inherit"],
  });
};
