import { protectStorage } from "../services";
import { useStorageUnprotected } from "../stores";
import { logError } from "../utils";

export const checkStorageProtection = async (): Promise<void> =>
  useStorageUnprotected.setState(
    !(await protectStorage().catch(logError("protecting the storage"))),
    true,
  );
