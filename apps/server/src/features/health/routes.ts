import type { Context } from '../../context';
import type { Api } from '../../http/api';
import { sql } from 'drizzle-orm';
import * as z from 'zod';
import { ApiError } from '../../http/errors';

export function addHealth({ serve, http }: Api, ctx: Context): void {
  serve({
    method: 'GET',
    url: '/health',
    summary: 'Whether this process can reach its database',
    access: 'public',
    response: z.object({
      status: z.string(),
    }),
  }, async () => {
    await ctx.db.execute(sql`select 1`).catch(() => {
      throw new ApiError(503, { code: 'unavailable', message: 'The database cannot be reached' });
    });
    return { status: 'ok' };
  });

  serve({
    method: 'GET',
    url: '/openapi.json',
    summary: 'This document',
    access: 'public',
    response: z.unknown(),
  }, async () => http.swagger());
}
