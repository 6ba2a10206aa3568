import { showNotice } from '../store/noticeStore';

/** A page may not open the browser's settings, so it says where they are. */
export async function openSystemSettings() {
  showNotice({
    tone: 'muted',
    title: 'In your browser’s settings',
    hint: 'Open the site settings from the icon beside the address, allow the microphone or location, then try again.',
  });
}
