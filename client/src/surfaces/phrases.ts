/** Siri and Google Assistant need the app's name in every phrase, so the app also answers to this short one. */
export const ASSISTANT_ALIAS = 'Group Ride';

/** What a rider can say, the shortest way first. Settings, the App Shortcuts and the Android shortcuts read this. */
export const ASSISTANT_PHRASES = [
  {
    action: 'mute',
    title: 'Mute',
    phrases: [
      `Mute ${ASSISTANT_ALIAS}`,
      `Mute me in ${ASSISTANT_ALIAS}`,
      `Mute my microphone in ${ASSISTANT_ALIAS}`,
      `${ASSISTANT_ALIAS} mute`,
    ],
  },
  {
    action: 'unmute',
    title: 'Unmute',
    phrases: [
      `Unmute ${ASSISTANT_ALIAS}`,
      `Unmute me in ${ASSISTANT_ALIAS}`,
      `Unmute my microphone in ${ASSISTANT_ALIAS}`,
      `${ASSISTANT_ALIAS} unmute`,
    ],
  },
  {
    action: 'leave',
    title: 'Leave ride',
    phrases: [
      `Leave ${ASSISTANT_ALIAS}`,
      `Leave my ${ASSISTANT_ALIAS}`,
      `Leave the ride in ${ASSISTANT_ALIAS}`,
      `${ASSISTANT_ALIAS} leave`,
    ],
  },
] as const;
