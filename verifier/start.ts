import type { AddressInfo } from "node:net";
import { parseArgs } from "node:util";

import { z } from "zod";

import { createStandIn, DEFAULT_MAX_BYTES } from "./stand-in";

const { values } = parseArgs({
  options: {
    port: { type: "string", default: "8787" },
    "max-bytes": { type: "string", default: String(DEFAULT_MAX_BYTES) },
    "test-switch": { type: "boolean", default: false },
  },
});

const whole = z.coerce.number().int().nonnegative();
const { data, error } = z.object({ port: whole.max(65_535), "max-bytes": whole }).safeParse(values);
if (!data) {
  console.error(z.prettifyError(error));
  process.exit(2);
}

const server = createStandIn({ maxBytes: data["max-bytes"], testSwitch: values["test-switch"] });
server.listen(data.port, "127.0.0.1", () => {
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  console.log(`Verifier page: ${url}/\nUpload endpoint: ${url}/verify`);
  if (values["test-switch"]) console.log("The test switch is on: ?force= chooses the reply.");
});
