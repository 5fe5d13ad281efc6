import { createHash } from "node:crypto";
import * as fs from "node:fs";
import { basename, extname, join } from "node:path";
import { fileURLToPath, pathToFileURL } from "node:url";

// expo-file-system's File, Directory and Paths over a real folder. Like the library, it throws
// when a file to be deleted, moved or opened is not there.

/** `crashes` lists what would have ended the app on iOS, where no `catch` could help. */
export const disk = { root: "", freeBytes: 1e10, beforeWrite: () => {}, crashes: [] };

const MEMORY_TO_SPARE = 64 * 1024 * 1024;

class Entry {
  constructor(first, ...rest) {
    this.path = join(first.path ?? fileURLToPath(first), ...rest);
  }
  get uri() {
    return pathToFileURL(this.path).href;
  }
  get name() {
    return basename(this.path);
  }
  get exists() {
    return fs.existsSync(this.path);
  }
  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

export class Directory extends Entry {
  create({ idempotent } = {}) {
    if (this.exists && !idempotent) throw new Error("The directory exists");
    fs.mkdirSync(this.path, { recursive: true });
  }
  list() {
    return fs.readdirSync(this.path).map((name) => new File(this, name));
  }
}

export class File extends Entry {
  get size() {
    return this.exists ? fs.statSync(this.path).size : 0;
  }
  get extension() {
    return extname(this.path);
  }
  get creationTime() {
    return this.exists ? Math.floor(fs.statSync(this.path).birthtimeMs) : null;
  }
  create({ overwrite } = {}) {
    fs.writeFileSync(this.path, "", { flag: overwrite ? "w" : "wx" });
  }
  async bytes() {
    return new Uint8Array(fs.readFileSync(this.path));
  }
  async text() {
    return fs.readFileSync(this.path, "utf8");
  }
  writeSync(content, { append } = {}) {
    try {
      disk.beforeWrite(this.name);
    } catch (error) {
      if (append && this.exists) disk.crashes.push(`appending to ${this.name}`);
      throw error;
    }
    fs.writeFileSync(this.path, content, { flag: append ? "a" : "w" });
  }
  async write(content, options) {
    this.writeSync(content, options);
  }
  async move(target, { overwrite } = {}) {
    if (target.exists && !overwrite) throw new Error("The destination exists");
    fs.renameSync(this.path, target.path);
    this.path = target.path;
  }
  async copy(target, { overwrite } = {}) {
    if (target.exists && !overwrite) throw new Error("The destination exists");
    disk.beforeWrite(target.name);
    await fs.promises.copyFile(this.path, target.path);
  }
  async digest(algorithm) {
    if (this.size > MEMORY_TO_SPARE) disk.crashes.push(`hashing ${this.name} in memory`);
    return createHash(algorithm).update(fs.readFileSync(this.path)).digest("hex");
  }
  open(mode) {
    const { name } = this;
    const descriptor = fs.openSync(this.path, mode === "r" ? "r" : "r+");
    return {
      offset: mode === "wa" ? this.size : 0,
      async readBytes(length) {
        const bytes = new Uint8Array(length);
        return bytes.subarray(0, fs.readSync(descriptor, bytes, 0, length, this.offset));
      },
      async writeBytes(bytes) {
        this.writeBytesSync(bytes);
      },
      writeBytesSync(bytes) {
        disk.beforeWrite(name);
        this.offset += fs.writeSync(descriptor, bytes, 0, bytes.length, this.offset);
      },
      close: () => fs.closeSync(descriptor),
    };
  }
}

export const FileMode = { ReadOnly: "r", WriteOnly: "w", Append: "wa" };

export const readDirectoryAsync = async (uri) => fs.readdirSync(fileURLToPath(uri));

const under = (name) => {
  const directory = new Directory(pathToFileURL(disk.root).href, name);
  directory.create({ idempotent: true });
  return directory;
};

export const Paths = {
  get document() {
    return under("documents");
  },
  get cache() {
    return under("cache");
  },
  get availableDiskSpace() {
    return disk.freeBytes;
  },
};
