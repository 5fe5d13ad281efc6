type Traits = { className?: string; testId?: string };

export const byId = <Kind extends HTMLElement>(id: string): Kind =>
  document.getElementById(id) as Kind;

/** Strings become text nodes, so nothing from a file or a manifest is ever read as markup. */
export const element = <Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  { className, testId }: Traits,
  ...children: (string | Node | undefined)[]
): HTMLElementTagNameMap[Tag] => {
  const made = document.createElement(tag);
  if (className) made.className = className;
  if (testId) made.dataset.testid = testId;
  made.append(...children.flatMap((child) => child ?? []));
  return made;
};
