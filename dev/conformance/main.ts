// npm run conformance -- DIRECTORY. docs/linked-services.md says what the directory must hold.
import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';
import process from 'node:process';
import { startStack } from '../stack';
import { checkAlexaMessages } from './alexa-messages';
import { replayTestPlans } from './alexa-test-plans';
import { checkGoogleMessages } from './google-messages';
import { runScenario, setUpLinkedHome } from './scenario';

const schemaDirectory = resolve(process.env.INIT_CWD ?? '.', process.argv[2] ?? '');
const [alexaDirectory, googleDirectory] = [
  join(schemaDirectory, 'alexa'),
  join(schemaDirectory, 'google'),
];
if (!existsSync(alexaDirectory) || !existsSync(googleDirectory)) {
  console.error('Usage: npm run conformance -- DIRECTORY, where DIRECTORY contains alexa/ and google/. See docs/linked-services.md.');
  process.exit(2);
}

const stack = await startStack();
try {
  const home = await setUpLinkedHome(stack);
  const planResults = await replayTestPlans(alexaDirectory, stack.vendors, home);
  await runScenario(stack, home);
  const results = [
    ...planResults,
    ...checkAlexaMessages(alexaDirectory, home.alexaAccount),
    ...checkGoogleMessages(googleDirectory, home.googleAccount),
  ];

  for (const { name, count, failures } of results) {
    console.log(`${failures.length > 0
      ? 'FAIL'
      : 'ok  '} ${name} (${count})`);
    for (const failure of new Set(failures))
      console.log(`       ${failure}`);
  }
  const failedCount = results.filter(result => result.failures.length > 0).length;
  console.log(`${results.length - failedCount} of ${results.length} checks passed`);
  process.exitCode = failedCount > 0
    ? 1
    : 0;
}
finally {
  await stack.close();
}
