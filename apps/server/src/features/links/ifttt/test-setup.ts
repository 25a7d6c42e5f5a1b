// IFTTT's endpoint tests need a working token and sample field values. They come from an account that the operator names.
import type { Context } from '../../../context';
import type { ExposedHome } from '../exposed-home';
import type { OptionLists } from './fields';
import { randomBytes } from 'node:crypto';
import { ApiError } from '../../../http/errors';
import { findPasswordVersion } from '../../accounts/password-version';
import { readExposedHome } from '../exposed-home';
import { saveLink } from '../oauth/tokens';
import { listOwnedHomes } from '../owned-homes';
import { ACTIONS } from './actions';
import { TRIGGERS } from './triggers';

type FieldValues = Record<string, string>;

/** No action accepts this in any field, so it makes every action respond with SKIP. */
const INVALID_VALUE = 'invalid';

function pickFirstOptions(home: ExposedHome, optionLists: OptionLists): FieldValues {
  return Object.fromEntries(Object.entries(optionLists).map(([slug, listOptions]) => {
    const [option] = listOptions(home);
    if (!option)
      throw new ApiError(409, { code: 'incomplete_test_home', message: 'The home of IFTTT_TEST_EMAIL needs a dimmable light and a scene' });
    return [slug, option.value];
  }));
}

function buildSamples(home: ExposedHome): object {
  const triggers: Record<string, FieldValues> = {};
  const actions: Record<string, FieldValues> = {};
  const actionRecordSkipping: Record<string, FieldValues> = {};
  for (const [slug, trigger] of TRIGGERS)
    triggers[slug] = pickFirstOptions(home, trigger.optionLists);
  for (const [slug, action] of ACTIONS) {
    const fields = {
      ...pickFirstOptions(home, action.optionLists),
      ...action.textSamples,
    };
    actions[slug] = fields;
    actionRecordSkipping[slug] = Object.fromEntries(Object.keys(fields).map(field => [field, INVALID_VALUE]));
  }
  return { triggers, actions, actionRecordSkipping };
}

export async function setUpEndpointTests(ctx: Context, testEmail: string | undefined): Promise<object> {
  const passwordVersion = testEmail
    ? await findPasswordVersion(ctx.db, testEmail)
    : undefined;
  const [home] = passwordVersion
    ? await listOwnedHomes(ctx.db, passwordVersion.userId)
    : [];
  if (!passwordVersion || !home)
    throw new ApiError(409, { code: 'no_test_account', message: 'Set IFTTT_TEST_EMAIL to the address of an account that owns a home' });

  const samples = buildSamples(await readExposedHome(ctx.db, home.id));
  const accessToken = randomBytes(32).toString('hex');
  const refreshToken = randomBytes(32).toString('hex');
  await saveLink(ctx, {
    service: 'ifttt',
    membershipId: home.membershipId,
    homeId: home.id,
    passwordVersion,
    accessToken,
    refreshToken,
  });
  return { accessToken, samples };
}
