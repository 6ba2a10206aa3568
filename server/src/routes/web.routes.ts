import { extname } from 'node:path';
import express, { Router } from 'express';

/** A name that holds a hash of the content never changes its content. */
const HASHED_NAME = /[.-][0-9a-f]{32}(@\dx)?\.\w+$/;

/** The browser app. Any path that names no file is one of its screens. */
export function webRouter(root: string): Router {
  const setHeaders = (response: express.Response, path: string) =>
    response.set('Cache-Control', HASHED_NAME.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache');

  return Router()
    .use(express.static(root, { setHeaders, redirect: false }))
    .get('/{*screen}', (request, response, next) => {
      if (extname(request.path)) next();
      else setHeaders(response, 'index.html').sendFile('index.html', { root });
    });
}
