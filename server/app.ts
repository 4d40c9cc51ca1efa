import express from 'express';
import helmet from 'helmet';
import { createContext, type Collaborators } from './context';
import { answerFailures, logRequests } from './http/outcomes';
import { Refusal } from './refusal';
import { authRoutes } from './routes/auth';
import { backupRoutes } from './routes/backups';
import { meRoutes } from './routes/me';

export function createApp(collaborators: Collaborators) {
  const context = createContext(collaborators);
  const app = express();
  app.set('trust proxy', context.trustedProxies);
  app.set('etag', false);

  app.use(logRequests(context.log), helmet(), (_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });

  app.get('/health', async (_request, response) => {
    await context.pool.query('SELECT').catch(cause => {
      throw new Refusal('unavailable', 'The database did not answer.', {
        cause,
      });
    });
    response.json({ status: 'ok' });
  });
  app.use(authRoutes(context), meRoutes(context), backupRoutes(context));

  app.use(() => {
    throw new Refusal('notFound', 'There is no such route.');
  });
  app.use(answerFailures(context.log));
  return app;
}
