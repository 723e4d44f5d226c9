/** Fails each test that logs an error or a warning. A test that expects one spies on `console`. */
import { format } from 'node:util';

/** The start of each notice that a library causes and that the app cannot prevent. */
const ALLOWED_NOTICES = [
  // react-native-draggable-flatlist passes dependency arrays to Reanimated's hooks.
  '[Reanimated] Dependencies should only be used on the web and are always ignored on native.',
  // react-native-draggable-flatlist calls InteractionManager.runAfterInteractions.
  'InteractionManager has been deprecated and will be removed in a future release.',
];

const consoleErrors: Error[] = [];

for (const methodName of ['error', 'warn'] as const) {
  console[methodName] = (...values: unknown[]) => {
    const message = format(...values);
    if (!ALLOWED_NOTICES.some(notice => message.startsWith(notice))) {
      // The error is thrown after the test, because the caller could catch it here.
      consoleErrors.push(new Error(`unexpected console.${methodName}: ${message}`));
    }
  };
}

afterEach(() => {
  const [firstError] = consoleErrors.splice(0);
  if (firstError) {
    throw firstError;
  }
});
