import type { Router } from 'express';
import type { ServerContext } from '../context';
import { createSongSearch } from '../services/song.service';
import { apiRouter } from './api.routes';

export function createSongsRouter(context: ServerContext): Router {
  const search = createSongSearch(context);
  return apiRouter({
    async searchSongs({ q }, caller) {
      // Apple's allowance is the whole server's, so no one account may use it up.
      await context.limitRate('songSearchesPerAccount', caller.userId);
      return { songs: await search(q) };
    },
  });
}
