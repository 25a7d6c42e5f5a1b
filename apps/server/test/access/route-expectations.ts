// Written by hand, not derived from the contract, so that a route with the wrong `access` fails the test.
// `stranger` owns another home and sends this home's id in X-Home-Id.
const ANYONE = {
  nobody: 'allowed',
  stranger: 'allowed',
  member: 'allowed',
  owner: 'allowed',
};
const SIGNED_IN = { ...ANYONE, nobody: 401 };
const MEMBERS = { ...SIGNED_IN, stranger: 403 };
const OWNERS = { ...MEMBERS, member: 403 };

/** The expected authorisation outcome of every route in the OpenAPI document, for each kind of caller. */
export const ROUTE_EXPECTATIONS = {
  'GET /health': ANYONE,
  'GET /openapi.json': ANYONE,

  'POST /auth/sign-up': ANYONE,
  'POST /auth/sign-in': ANYONE,
  'POST /auth/sign-out': SIGNED_IN,
  'POST /auth/forgot-password': ANYONE,
  'POST /auth/reset-password': ANYONE,
  'POST /auth/confirm-email': ANYONE,

  'GET /account': SIGNED_IN,
  'PATCH /account': SIGNED_IN,
  'DELETE /account': SIGNED_IN,
  'PUT /account/password': SIGNED_IN,
  'POST /account/confirmation': SIGNED_IN,
  'POST /account/email-change': SIGNED_IN,
  'PUT /account/email': SIGNED_IN,
  'GET /account/deletion': SIGNED_IN,

  'GET /members': OWNERS,
  'POST /members': OWNERS,
  'PATCH /members/{id}': OWNERS,
  'DELETE /members/{id}': OWNERS,
  'POST /members/{id}/resend': OWNERS,
  'DELETE /membership': MEMBERS,
  'GET /invitations': SIGNED_IN,
  'POST /invitations/accept': SIGNED_IN,

  'GET /home': MEMBERS,
  'PATCH /home': OWNERS,

  'POST /hubs/claim': SIGNED_IN,
  'POST /hubs/pairing': OWNERS,
  'DELETE /hubs/pairing': OWNERS,
  'DELETE /hub': OWNERS,

  'POST /rooms': OWNERS,
  'PATCH /rooms/{id}': OWNERS,
  'DELETE /rooms/{id}': OWNERS,

  'PATCH /devices/{id}': MEMBERS,
  'DELETE /devices/{id}': OWNERS,
  'POST /devices/{id}/replace': OWNERS,

  'POST /commands': MEMBERS,
  'GET /commands/{id}': MEMBERS,

  'POST /scenes': OWNERS,
  'PATCH /scenes/{id}': OWNERS,
  'DELETE /scenes/{id}': OWNERS,

  'POST /timers': OWNERS,
  'PATCH /timers/{id}': OWNERS,
  'DELETE /timers/{id}': OWNERS,

  'POST /rules': OWNERS,
  'PATCH /rules/{id}': OWNERS,
  'DELETE /rules/{id}': OWNERS,

  'GET /links': OWNERS,
  'DELETE /links/{service}': OWNERS,

  'GET /events': MEMBERS,
  'GET /energy': MEMBERS,
  'GET /energy/summary': MEMBERS,

  'GET /alerts/settings': MEMBERS,
  'PATCH /alerts/settings': MEMBERS,
  'PATCH /devices/{id}/notify-pref': MEMBERS,
  'POST /alerts/test': MEMBERS,
  'POST /push-tokens': SIGNED_IN,
};
