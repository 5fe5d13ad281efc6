export type Permission = "camera" | "microphone" | "location" | "photos";

/** What the user has refused in this run. The app asks for it again only after a press. */
export const refusedPermissions = new Set<Permission>();

export const recordAnswer = (permission: Permission, granted: boolean): boolean => {
  if (granted) refusedPermissions.delete(permission);
  else refusedPermissions.add(permission);
  return granted;
};
