import '../global.css';

export { App as default } from '../src/features/shell/App';
export { Crashed as ErrorBoundary } from '../src/features/shell/Crashed';

/** A screen opened by its address still has Home behind it. */
export const unstable_settings = { anchor: 'index' };
