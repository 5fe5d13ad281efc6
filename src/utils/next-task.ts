/** Lets the interface have a turn. */
export const nextTask = (): Promise<void> => new Promise((resolve) => setTimeout(resolve));
