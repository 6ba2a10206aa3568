import type { NetworkMonitor } from '@gcv/engine';

/** Watches for the life of the page. Workers are not told of these changes in every browser. */
export function watchNetwork(onChange: Parameters<NetworkMonitor['onChange']>[0]): void {
  window.addEventListener('online', onChange);

  // Chromium on a phone also names the kind of network. Its event fires for every new speed estimate as well.
  const { connection } = navigator as { connection?: EventTarget & { type?: string } };
  let kind = connection?.type;
  connection?.addEventListener('change', () => {
    const moved = kind !== connection.type && kind !== 'none' && connection.type !== 'none';
    kind = connection.type;
    if (moved) onChange();
  });
}
