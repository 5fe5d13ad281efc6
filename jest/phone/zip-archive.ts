import { execFile } from "node:child_process";
import { join } from "node:path";
import { promisify } from "node:util";

import { Platform } from "react-native";

import { phone } from "./phone";

// react-native-zip-archive over Python's zipfile and Info-ZIP's unzip. Like the library, it does
// one job at a time, leaves the escapes in a URI, and extracts under the names in the ZIP.

export const NO_COMPRESSION = 0;

const pathOf = (given) => given.replace(/^file:\/\//, "");

let queue = Promise.resolve();

const inTurn = (code, paths, program, args) => {
  const job = queue.then(async () => {
    await phone.beforeZipWork(paths);
    await promisify(execFile)(program, args).catch(({ message }) => {
      throw Object.assign(new Error(message), { code });
    });
  });
  queue = Promise.allSettled([job]);
  return job;
};

export const zip = async (files, target, level = -1) => {
  const paths = files.map(pathOf);
  const script = join(__dirname, "zip_files.py");
  await inTurn("ERR_ZIP", paths, "python3", [script, Platform.OS, level, pathOf(target), ...paths]);
  return target;
};

export const unzip = async (source, target) => {
  const path = pathOf(source);
  await inTurn("ERR_UNZIP", [path], "unzip", ["-q", "-o", path, "-d", pathOf(target)]);
  return target;
};
