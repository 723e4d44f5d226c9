import { readdirSync } from 'node:fs';

import js from '@eslint/js';
import { takeWhile, without } from 'es-toolkit';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const APP_FILES = ['index.js', 'App.tsx', 'src/**/*.{ts,tsx}'];
const TEST_FILES = ['**/*.test.{ts,tsx}'];

/** What each directory of `src/` may import, besides itself, `domain` and `interfaces`. */
const ALLOWED_LAYERS = {
  screens: ['components', 'context', 'hooks', 'i18n', 'navigation', 'theme'],
  navigation: ['components', 'context', 'hooks', 'i18n', 'screens', 'theme'],
  components: ['i18n', 'theme'],
  hooks: ['context', 'database', 'i18n', 'services'],
  context: ['i18n', 'services'],
  services: ['database', 'i18n', 'theme'],
  native: ['api', 'i18n', 'theme'],
  api: [],
  database: [],
  domain: [],
  i18n: [],
  interfaces: [],
  theme: [],
};

/**
 * The directories of `src/screens` that other screens may import. Each of these may import only
 * the ones before it, so no cycle can form.
 */
const IMPORTABLE_SCREEN_DIRECTORIES = [
  'shared',
  'backup',
  'destinations',
  'genres',
  'tags',
  'photos',
  'attachments',
  'recurrence',
  'costs',
  'checklist',
  'reminder',
  'import',
  'exchange',
  'schedule',
  'trips',
  'places',
  'home',
];

const SCREEN_DIRECTORIES = readdirSync(`${import.meta.dirname}/src/screens`, {
  withFileTypes: true,
})
  .filter(entry => entry.isDirectory())
  .map(entry => entry.name);

/** Packages that only the listed layers may import. */
const RESTRICTED_PACKAGES = [
  { layers: ['database'], regex: '^kysely' },
  { layers: ['api'], regex: '^axios' },
  {
    layers: ['components', 'context', 'hooks', 'i18n', 'native', 'navigation', 'screens', 'theme'],
    regex: '^react(-native)?$',
  },
  {
    layers: ['native'],
    regex: '^@(bam.tech|env|notifee|react-native-community|react-native-documents|rnmapbox)',
  },
  {
    layers: ['native'],
    regex: '^react-native-(fs|haptic|html-to-pdf|image-picker|localize|nitro|share|vision|zip)',
  },
];

const DEVELOPMENT_IMPORTS = {
  regex: '^(\\.\\.?/)+(bench|dev|test)/|^node:|^react-dom|^react-native-web',
  message: 'The app must not import development, Node or browser code.',
};

const UNGUARDED_CONTROL_IMPORTS = {
  selector: 'ImportSpecifier[imported.name=/^(Pressable$|Touchable)/]',
  message: 'Use PressableSurface or GuardedPressable, which ignore the second tap of a double tap.',
};

const DISCARDED_REJECTIONS = {
  selector:
    'CallExpression[callee.property.name="catch"] > :matches(Identifier[name="noop"], ArrowFunctionExpression[params.length=0])',
  message: 'Pass the error to reportError.',
};

// The preview ignores such a space, and Prettier adds one when JSX starts on the line of its tag.
const SPACES_OUTSIDE_TEXT = {
  selector:
    ':matches(JSXFragment, JSXElement[openingElement.name.name!="AppText"]) > JSXExpressionContainer > Literal[value=" "]',
  message: 'React Native renders a string only inside AppText.',
};

const DOM_GLOBALS = ['document', 'indexedDB', 'localStorage', 'location', 'navigator', 'window'];

// Node and Chromium have these APIs, so no test would detect their use.
const HERMES_MESSAGE = 'React Native with Hermes does not provide it on both platforms.';
const HERMES_MISSING_GLOBALS = [
  'FinalizationRegistry',
  'Iterator',
  'TextDecoder',
  'structuredClone',
];
const HERMES_MISSING_METHODS = [
  'formatRange',
  'formatRangeToParts',
  'formatToParts',
  'throwIfAborted',
  'toSorted',
];
const HERMES_MISSING_STATICS = {
  AbortSignal: ['any', 'timeout'],
  Array: ['fromAsync'],
  Intl: [
    'DisplayNames',
    'ListFormat',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ],
  Map: ['groupBy'],
  Object: ['groupBy'],
};
const HERMES_MISSING_SYNTAX = [
  'Literal[regex.flags=/v/]',
  'Property[key.name="signDisplay"]',
  'Property[key.name="notation"][value.value="compact"]',
];

function getLayerPatterns(layer) {
  const allowedLayers = ALLOWED_LAYERS[layer];
  const importableLayers = [layer, 'domain', 'interfaces', ...allowedLayers];
  const layerPatterns = Object.keys(ALLOWED_LAYERS)
    .filter(otherLayer => !importableLayers.includes(otherLayer))
    .map(otherLayer => ({
      regex: `^(\\.\\./)+${otherLayer}(/|$)`,
      // A hook's result can have a type that a service declares.
      allowTypeImports: otherLayer === 'services' && allowedLayers.includes('hooks'),
      message: `src/${layer} must not import src/${otherLayer}.`,
    }));
  const packagePatterns = RESTRICTED_PACKAGES.filter(({ layers }) => !layers.includes(layer)).map(
    ({ layers, regex }) => ({
      regex,
      allowTypeImports: true,
      message: `Import it only in: ${layers.join(', ')}.`,
    }),
  );
  return [DEVELOPMENT_IMPORTS, ...layerPatterns, ...packagePatterns];
}

function getScreenPatterns(directory) {
  const importableDirectories = takeWhile(
    IMPORTABLE_SCREEN_DIRECTORIES,
    name => name !== directory,
  );
  const screenPatterns = without(SCREEN_DIRECTORIES, directory, ...importableDirectories).map(
    name => ({
      regex: `^(\\.\\./)+${name}/`,
      message: `screens/${directory} must not import screens/${name}; see IMPORTABLE_SCREEN_DIRECTORIES.`,
    }),
  );
  return [...getLayerPatterns('screens'), ...screenPatterns];
}

function createImportConfig(directory, patterns) {
  return {
    files: [`src/${directory}/**/*.{ts,tsx}`],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

export default defineConfig(
  globalIgnores(['android', 'ios', 'vendor', 'coverage', '*/build', 'playwright-report']),
  js.configs.recommended,
  reactHooks.configs.flat.recommended,
  { rules: { eqeqeq: 'error', 'no-nested-ternary': 'error' } },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  { files: ['**/*.{ts,tsx,mts}'], extends: [typescript.configs.strict] },
  {
    files: ['App.tsx', '{src,dev}/**/*.{ts,tsx,mts}'],
    ignores: TEST_FILES,
    extends: [typescript.configs.strictTypeCheckedOnly],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': [
        'error',
        { allowAny: false, allowNullish: false },
      ],
      // An adapter is `async` without `await` so that a synchronous throw becomes a rejection.
      '@typescript-eslint/require-await': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: APP_FILES,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: [DEVELOPMENT_IMPORTS] }],
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...DOM_GLOBALS.map(name => ({ name, message: 'A phone has no DOM.' })),
        ...HERMES_MISSING_GLOBALS.map(name => ({ name, message: HERMES_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        ...HERMES_MISSING_METHODS.map(property => ({ property, message: HERMES_MESSAGE })),
        ...Object.entries(HERMES_MISSING_STATICS).flatMap(([object, properties]) =>
          properties.map(property => ({ object, property, message: HERMES_MESSAGE })),
        ),
      ],
      'no-restricted-syntax': [
        'error',
        UNGUARDED_CONTROL_IMPORTS,
        DISCARDED_REJECTIONS,
        SPACES_OUTSIDE_TEXT,
        ...HERMES_MISSING_SYNTAX.map(selector => ({ selector, message: HERMES_MESSAGE })),
      ],
    },
  },
  // Only reportError logs, because it omits user text.
  { files: ['src/native/reportError.ts'], rules: { 'no-console': 'off' } },
  // Kysely documents destructuring its expression builder, whose methods do not use `this`.
  { files: ['src/database/**/*.ts'], rules: { '@typescript-eslint/unbound-method': 'off' } },
  Object.keys(ALLOWED_LAYERS).map(layer => createImportConfig(layer, getLayerPatterns(layer))),
  SCREEN_DIRECTORIES.map(name => createImportConfig(`screens/${name}`, getScreenPatterns(name))),
);
