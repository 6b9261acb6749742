/**
 * Jest loads every module again for each test file, which takes longer than most tests run. The
 * tests that render the whole app are therefore in `*.suite.tsx` files, and run in this one.
 * Select a suite by its path: `npm run test:components -- app.test -t crm/leads`.
 */
import '../support/nativeModules';
import { readdirSync } from 'node:fs';

const SUITE_SUFFIX = '.suite.tsx';

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
});

// Expo Go shows each console error, such as a missing key, on top of the app.
afterEach(() => expect(console.error).not.toHaveBeenCalled());

for (const filePath of readdirSync(__dirname, { recursive: true }).sort()) {
  if (filePath.endsWith(SUITE_SUFFIX))
    describe(filePath.replace(SUITE_SUFFIX, ''), () => void jest.requireActual(`./${filePath}`));
}
