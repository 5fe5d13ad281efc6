import type * as Phone from "./screen-turns";

// A desktop's screen never turns, so the shape of the window decides.
export const watchScreenTurns: typeof Phone.watchScreenTurns = (onChange) => {
  const tell = (): void =>
    onChange(innerWidth <= innerHeight ? 0 : screen.orientation.angle === 270 ? 3 : 1);
  tell();
  addEventListener("resize", tell);
  // A turn from one landscape to the other changes no size.
  screen.orientation.addEventListener("change", tell);
  return () => {
    removeEventListener("resize", tell);
    screen.orientation.removeEventListener("change", tell);
  };
};

export const holdScreen: typeof Phone.holdScreen = null;
