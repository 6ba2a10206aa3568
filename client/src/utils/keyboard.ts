/** In a browser, only buttons answer the space bar by themselves. Switches and radio buttons should too. */
export const onSpaceKey = (act: () => void) => ({
  onKeyDown(event: KeyboardEvent) {
    if (event.key !== ' ') return;
    event.preventDefault();
    act();
  },
});
