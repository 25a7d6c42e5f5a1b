// Replays Amazon's capability evaluation plans against a virtual colour light.
import type { AlexaProperty } from '../vendors/alexa-gateway';
import type { Vendors } from '../vendors/vendors';
import type { CheckResult } from './checks';
import type { LinkedHome } from './scenario';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { readJson } from './checks';

type PlanDirective = { header: { namespace: string; name: string }; payload: object | null };

type TestCase = {
  name: string;
  initialSetups: { directive: PlanDirective; capabilityState: AlexaProperty }[];
  directive: PlanDirective;
  expectedCapabilityStates: AlexaProperty[];
  capabilityTolerances: { name: string; percentThreshold: number }[];
};

function isWithinTolerance(actual: unknown, expected: unknown, percent: number): boolean {
  if (typeof actual === 'number' && typeof expected === 'number')
    return Math.abs(actual - expected) <= Math.abs(expected) * percent / 100;
  if (actual instanceof Object && expected instanceof Object)
    return Object.entries(expected).every(([key, value]) => isWithinTolerance(Reflect.get(actual, key), value, percent));
  return actual === expected;
}

export async function replayTestPlans(directory: string, { alexa }: Vendors, { alexaAccount, devices }: LinkedHome): Promise<CheckResult[]> {
  const endpointId = devices.Lamp.id;

  /** Sends the directive, then compares a fresh StateReport with `expectedStates`. */
  async function runStep(testCase: TestCase, { header, payload }: PlanDirective, expectedStates: AlexaProperty[]): Promise<string[]> {
    const { event } = await alexa.sendDirective(alexaAccount, `${header.namespace}.${header.name}`, { endpointId, payload });
    if (event.header.name !== 'Response')
      return [`${testCase.name}: ${header.name} failed with ${event.payload.type}`];

    const { context } = await alexa.sendDirective(alexaAccount, 'Alexa.ReportState', { endpointId });
    return expectedStates.flatMap(({ namespace, name, value: expected }) => {
      const actual = context?.properties.find(property => property.namespace === namespace && property.name === name)?.value;
      const percent = testCase.capabilityTolerances.find(tolerance => tolerance.name === name)?.percentThreshold ?? 0;
      return isWithinTolerance(actual, expected, percent)
        ? []
        : `${testCase.name}: after ${header.name}, ${name} is ${JSON.stringify(actual)}, expected ${JSON.stringify(expected)}`;
    });
  }

  const planDirectory = join(directory, 'capability_evaluations/test_plans');
  const results: CheckResult[] = [];
  for (const fileName of readdirSync(planDirectory)) {
    const { testCases } = readJson<{ testCases: TestCase[] }>(join(planDirectory, fileName));
    const failures: string[] = [];
    for (const testCase of testCases) {
      for (const setup of testCase.initialSetups)
        failures.push(...await runStep(testCase, setup.directive, [setup.capabilityState]));
      failures.push(...await runStep(testCase, testCase.directive, testCase.expectedCapabilityStates));
    }
    results.push({ name: `Alexa test plan ${fileName}`, count: testCases.length, failures });
  }
  return results;
}
