import { createHash } from "node:crypto";
import * as fs from "node:fs";
import { basename, extname, join } from "node:path";
import { fileURLToPath, pathToFileURL } from "node:url";
import { promisify } from "node:util";

// expo-file-system's File, Directory and Paths over a real folder. Like the library, it throws
// when a file to be deleted, moved or opened is not there, and its asynchronous calls run off the
// JS thread.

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
    return new Uint8Array(await fs.promises.readFile(this.path));
  }
  async text() {
    return fs.promises.readFile(this.path, "utf8");
  }
  startWrite({ append } = {}) {
    try {
      disk.beforeWrite(this.name);
    } catch (error) {
      if (append && this.exists) disk.crashes.push(`appending to ${this.name}`);
      throw error;
    }
    return { flag: append ? "a" : "w" };
  }
  writeSync(content, options) {
    fs.writeFileSync(this.path, content, this.startWrite(options));
  }
  async write(content, options) {
    await fs.promises.writeFile(this.path, content, this.startWrite(options));
  }
  async move(target, { overwrite } = {}) {
    if (target.exists && !overwrite) throw new Error("The destination exists");
    await fs.promises.rename(this.path, target.path);
    this.path = target.path;
  }
  async copy(target, { overwrite } = {}) {
    if (target.exists && !overwrite) throw new Error("The destination exists");
    disk.beforeWrite(target.name);
    await fs.promises.copyFile(this.path, target.path);
  }
  async digest(algorithm) {
    if (this.size > MEMORY_TO_SPARE) disk.crashes.push(`hashing ${this.name} in memory`);
    return createHash(algorithm)
      .update(await this.bytes())
      .digest("hex");
  }
  open(mode) {
    const { name } = this;
    const descriptor = fs.openSync(this.path, mode === "r" ? "r" : "r+");
    return {
      offset: mode === "wa" ? this.size : 0,
      async readBytes(length) {
        const bytes = new Uint8Array(length);
        const { bytesRead } = await promisify(fs.read)(descriptor, bytes, 0, length, this.offset);
        return bytes.subarray(0, bytesRead);
      },
      async writeBytes(bytes) {
        disk.beforeWrite(name);
        const done = await promisify(fs.write)(descriptor, bytes, 0, bytes.length, this.offset);
        this.offset += done.bytesWritten;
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

export const readDirectoryAsync = (uri) => fs.promises.readdir(fileURLToPath(uri));

export const deleteAsync = async (uri, { idempotent = false } = {}) => {
  if (![Paths.document, Paths.cache].some((own) => uri.startsWith(`${own.uri}/`)))
    throw new Error(`Location '${uri}' isn't deletable.`);
  await fs.promises.rm(fileURLToPath(uri), { recursive: true, force: idempotent });
};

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
