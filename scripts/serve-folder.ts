import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";

import sirv from "sirv";

export type Site = { url: string; close(): void };

/** Serves a built app on loopback, falling back to its index.html. Port 0 takes a free one. */
export const serveFolder = async (folder: string, port = 0): Promise<Site> => {
  const server = createServer(sirv(folder, { single: true, etag: true })).listen(port, "127.0.0.1");
  await once(server, "listening");
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => {
      server.close();
      server.closeAllConnections();
    },
  };
};
