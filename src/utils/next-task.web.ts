import type * as Phone from "./next-task";

/** Unlike a timer, a message is not slowed in a hidden tab. */
export const nextTask: typeof Phone.nextTask = () =>
  new Promise((resolve) => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = () => resolve(port1.close());
    port2.postMessage(null);
  });
