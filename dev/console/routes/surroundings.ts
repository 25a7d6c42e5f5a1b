import type { ConsoleRoutes } from './context';
import * as z from 'zod';
import { timeInput } from './context';

const clockInput = z.object({ now: timeInput });

export const surroundingsRoutes: ConsoleRoutes = (app, { stack, welcome }) => {
  const readClock = () => ({
    now: new Date(stack.clock.now()).toISOString(),
  });

  app.get('/welcome', () => welcome);
  app.get('/mail', () => stack.mailbox.messages);
  app.get('/clock', readClock);
  app.put('/clock', async ({ body }) => {
    await stack.setClock(clockInput.parse(body).now);
    return readClock();
  });
};
