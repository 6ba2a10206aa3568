/** Cleaning is ours, and the rider may switch it off. The browser's gain control would follow the wind. */
export const MICROPHONE_CONSTRAINTS = {
  echoCancellation: true,
  noiseSuppression: false,
  autoGainControl: false,
  channelCount: 1,
} satisfies MediaTrackConstraints;
