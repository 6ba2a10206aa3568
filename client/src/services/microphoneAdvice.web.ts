export const microphoneAdvice = (): string =>
  isSecureContext
    ? 'Sound could not start. Check that a microphone is connected and free, then try again'
    : 'Browsers allow the microphone only on a secure address. Open this app over https, or on localhost';
