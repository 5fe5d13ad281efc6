import { ENGINE_PROGRAMS, lackingFor } from "./engine-programs";

for (const engine of Object.keys(ENGINE_PROGRAMS)) {
  const lacking = lackingFor(engine).join(", ");
  if (lacking) console.log(`The verifier page was not tested in ${engine}. Not found: ${lacking}.`);
}
