export interface HeadphonesQuestion {
  /** True where the platform cannot tell headphones from a loudspeaker, so the rider has to be asked. */
  needed: boolean;
  answer(wearing: boolean): void;
}

/** A phone reports its own route. */
export const headphonesQuestion: HeadphonesQuestion = { needed: false, answer: () => undefined };
