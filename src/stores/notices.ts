import { create } from "zustand";

import type { ResultTone } from "../evidence";

export type Notice = {
  text: string;
  tone: ResultTone;
  action?: { label: string; run(): void };
};

/** Without `accept` there is nothing to decide, and the dialog only closes. */
export type Question = {
  text: string;
  accept?: string;
  look?: "danger";
  answer(accepted: boolean): void;
};

type Notices = { notice: Notice | null; question: Question | null; screensPlacing: number };

export const useNotices = create<Notices>(() => ({
  notice: null,
  question: null,
  screensPlacing: 0,
}));

/** The calling screen draws notices itself, until it calls the function that this gives. */
export const placeNoticesOnScreen = (): (() => void) => {
  // Counted, since the next screen can start before the last one has stopped.
  const count = (change: number): void =>
    useNotices.setState(({ screensPlacing }) => ({ screensPlacing: screensPlacing + change }));
  count(1);
  return () => count(-1);
};

export const showResultToast = (text: string, tone: ResultTone): void =>
  useNotices.setState({ notice: { text, tone } });

export const showToast = (text: string): void => showResultToast(text, "good");

export const showWarning = (text: string, action?: Notice["action"]): void =>
  useNotices.setState({ notice: { text, tone: "caution", action } });

/** News that can wait: it never pushes a problem off the screen. */
export const showMinorToast = (text: string): void => {
  if ((useNotices.getState().notice?.tone ?? "good") === "good") showToast(text);
};

export const dismissNotice = (): void => useNotices.setState({ notice: null });

const openDialog = (question: Omit<Question, "answer">): Promise<boolean> =>
  new Promise((resolve) => {
    useNotices.getState().question?.answer(false);
    const answer = (accepted: boolean): void => {
      useNotices.setState({ question: null });
      resolve(accepted);
    };
    useNotices.setState({ question: { ...question, answer } });
  });

/** Opens the confirmation dialog, and gives true if its accepting button is pressed. */
export const askToConfirm = (text: string, accept: string, look?: "danger"): Promise<boolean> =>
  openDialog({ text, accept, look });

export const showExplanation = (text: string): void => void openDialog({ text });
