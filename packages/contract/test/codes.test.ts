import { expect, it } from 'vitest';
import { codeInput } from '../src/codes';

it.each([
  'AB0DE-1GH1K',
  'ab0de1gh1k',
  ' AB0DE 1GH1K.\n',
  'ABODE–IGHLK',
  'https://porchlight.example.com/open/invitation?code=AB0DE-1GH1K',
])('normalises %j', (input) => {
  expect(codeInput.parse(input)).toBe('AB0DE1GH1K');
});

it.each([
  [' ', 'Enter the code from the e-mail'],
  ['AB0DE-1GH', 'The code has 10 letters and digits'],
  ['AB0D-E1GH-1K23', 'The code has 10 letters and digits'],
])('rejects %j with a message that names the cause', (input, expectedMessage) => {
  expect(codeInput.safeParse(input).error.issues).toMatchObject([
    { message: expectedMessage },
  ]);
});
