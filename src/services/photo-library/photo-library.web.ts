import type * as Phone from "./photo-library";

export const addToPhotos: typeof Phone.addToPhotos = null;
