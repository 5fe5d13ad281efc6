import { resolveObjectURL } from "node:buffer";

/** Node has no `Worker`. This runs a worker's own text, and takes away what is transferred. */
globalThis.Worker = class {
  constructor(url) {
    const postMessage = (data) => this.onmessage({ data });
    this.started = resolveObjectURL(url)
      .text()
      .then((text) =>
        new Function("postMessage", `let onmessage; ${text} return onmessage`)(postMessage),
      );
  }

  postMessage(message, transfer) {
    const data = transfer ? structuredClone(message, { transfer }) : message;
    void this.started.then((onmessage) => onmessage({ data }));
  }

  terminate() {}
};
