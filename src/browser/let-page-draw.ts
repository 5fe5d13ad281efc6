/** Work that is always ready never lets the page draw. A read does, and unlike a timer it is not slowed in a hidden tab. */
export const letPageDraw = (blob: Blob): Promise<unknown> => blob.slice(0, 1).arrayBuffer();
