import { API, LIMITS } from '@gcv/protocol';
import compression from 'compression';
import express, { type Express, type Router } from 'express';
import type { ServerContext } from './context';
import { accountControllers } from './controllers/account.controller';
import { billingControllers } from './controllers/billing.controller';
import { signInControllers } from './controllers/sign-in.controller';
import { statusControllers } from './controllers/status.controller';
import { refuseUnknownPath, replyWithError } from './middleware/error.middleware';
import { neverCache, safetyHeaders } from './middleware/headers.middleware';
import { limitByIp } from './middleware/ip-limit.middleware';
import { logRequests } from './middleware/log.middleware';
import { requireSession } from './middleware/session.middleware';
import { apiRouter } from './routes/api.routes';
import { docsRouter } from './routes/docs.routes';
import { createSongsRouter } from './routes/song.routes';
import { webRouter } from './routes/web.routes';
import type { AccountRides } from './services/account.service';

const JSON_PATHS = ['/auth', '/api', API.health.path, API.config.path];

export function createApp(context: ServerContext, rides: AccountRides & { router: Router }, webDir: string): Express {
  const app = express().set('trust proxy', context.config.TRUST_PROXY).set('etag', false);
  app.use(logRequests(context), safetyHeaders(context));

  app.use(JSON_PATHS, neverCache);
  app.use('/auth', limitByIp(context, 'signInCallsPerIp'));
  app.post(API.sendCode.path, limitByIp(context, 'codesPerIp'));
  app.use('/api', requireSession(context));
  // JSON whatever the label, since `curl -d` calls it a form. No cookie signs anyone in, so a foreign form gains nothing.
  app.use(JSON_PATHS, express.json({ limit: LIMITS.httpBodyBytes, type: () => true }));

  app.use(
    apiRouter({
      ...statusControllers(context),
      ...signInControllers(context, rides),
      ...accountControllers(context, rides),
      ...billingControllers(context, rides),
    }),
    rides.router,
    createSongsRouter(context),
  );
  app.use(JSON_PATHS, refuseUnknownPath);

  app.use(compression(), docsRouter(), webRouter(webDir), refuseUnknownPath);
  app.use(replyWithError(context.logger));
  return app;
}
