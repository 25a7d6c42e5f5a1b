/** Route options for OAuth and the vendors' protocols, which their own specifications document, not `/openapi.json`. */
export const PROTOCOL_ROUTE = {
  schema: { hide: true },
};
