interface Measurable {
  getBoundingClientRect: () => { top: number; height: number };
}

/** Where a view is now. Phones and browsers both answer at once, even in the middle of a commit. */
export function measureView(view: Measurable | null): { top: number; height: number } {
  return view?.getBoundingClientRect() ?? { top: 0, height: 0 };
}
