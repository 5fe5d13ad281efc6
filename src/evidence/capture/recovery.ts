import type { CaptureDeps } from "./capture-deps";
import { entryFromName } from "./entries";
import type { FinishJob } from "./finish";
import { inspectCapture } from "./inspect";
import { planRecovery, type RecoveryTrigger } from "./recovery-plan";
import { ensureThumbnail, markFailed, markReady, removeWorkFiles } from "./status";

/** Brings one capture to ready or failed from what the folder holds, never from a new fix. */
export const recoverCapture = async (
  deps: CaptureDeps,
  fileName: string,
  trigger: RecoveryTrigger,
  finish: (job: FinishJob) => Promise<void>,
): Promise<void> => {
  const tidy = async (): Promise<void> => {
    await ensureThumbnail(deps, entryFromName(fileName));
    await removeWorkFiles(deps, fileName);
  };

  const plan = planRecovery(await inspectCapture(deps, fileName), trigger);
  switch (plan.action) {
    case "leave":
      return;
    case "tidy":
      return tidy();
    case "reindex":
      deps.index.put(plan.entry);
      return tidy();
    case "markReady":
      return markReady(deps, plan.entry);
    case "finish": {
      const { entry, snapshot } = plan;
      deps.index.put(entry);
      const signer = snapshot.numbering && deps.series.signerFor(snapshot.numbering.publicKey);
      return finish({
        entry,
        snapshot,
        sign: await signer?.catch(deps.logError("reading the signing key")),
      });
    }
    case "markFailed":
      return markFailed(deps, plan.entry);
  }
};
