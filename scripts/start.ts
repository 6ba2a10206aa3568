import { buildWeb } from './buildWeb';

await buildWeb();
await import('../server/src/main');
