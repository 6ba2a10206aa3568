/** What to tell a rider whose microphone is allowed but would not open. */
export const microphoneAdvice = (): string =>
  'The microphone could not be opened. End any call or recording in another app, then try again';
