import * as z from 'zod';

/** Who may call: anyone, a signed-in user, a member of the chosen home, or one of its owners. */
export type Access = 'public' | 'user' | 'member' | 'owner';

/** One HTTP route. The server serves it, documents it and guards it from this; the app calls it from this. */
export type Route = {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  url: string;
  summary: string;
  access: Access;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** Without one, the route answers 204. */
  response?: z.ZodType;
};

type Part = 'params' | 'query' | 'body';

/** What a caller sends. */
export type RouteInput<R extends Route> = { [P in Part & keyof R]: z.input<R[P]> };
/** The same, as the handler gets it. */
export type RouteRequest<R extends Route> = { [P in Part & keyof R]: z.output<R[P]> };
export type RouteReply<R extends Route> = R extends { response: z.ZodType } ? z.output<R['response']> : void;

export const HOME_HEADER = 'x-home-id';

export const errorReplySchema = z.object({
  error: z.object({
    code: z.string(),
    /** Fit to show to the person. */
    message: z.string(),
    /** The input that the message is about. */
    field: z.string().optional(),
  }),
});
export type ErrorReply = z.infer<typeof errorReplySchema>;
