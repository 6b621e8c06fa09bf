import { readdirSync } from 'node:fs';

import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

const testFiles = ['**/*.test.{ts,tsx}'];

/** The app's layers, lowest first. A layer imports only the layers before it. */
const appLayers = ['src/domain', 'src/data', 'src/ui/shared', 'src/ui/features', 'src/ui/app'];

/** The server's modules, lowest first. A module imports only the modules before it. */
const serverModules = [
  'directory',
  'audit',
  'auth',
  'notifications',
  'files',
  'sponsors',
  'activities',
  'memberships',
  'pot',
  'messages',
  'locations',
  'admin',
  'tasks',
  'rota',
  'matches',
  'trainings',
  'events',
  'absences',
  'reminders',
  'home',
  'calendarFeed',
  'seasonAttendance',
  'members',
  'invitations',
  'teams',
  'poules',
  'clubs',
  'account',
  'previews',
  'news',
  'nationalNews',
  'hours',
  'food',
  'health',
  'errorReports',
  'imports',
];

function listDirectories(path) {
  return readdirSync(new URL(path, import.meta.url), { withFileTypes: true })
    .filter(entry => entry.isDirectory())
    .map(entry => entry.name);
}

const serverImportZones = [
  ...listDirectories('server/src/modules').map(moduleName => ({
    target: `server/src/modules/${moduleName}`,
    from: 'server/src/modules',
    except: serverModules.slice(0, serverModules.indexOf(moduleName) + 1),
    message: 'A module imports only those before it in serverModules.',
  })),
  {
    target: ['server/src/access', 'server/src/db'],
    from: ['server/src/modules', 'server/src/http'],
  },
  { target: ['server/src/access', 'server/src/db', 'server/src/modules'], from: 'server/src/jobs' },
  {
    target: 'server/src/modules/**/!(handlers).ts',
    from: 'server/src/http',
    message: "Only a module's handlers.ts depends on HTTP.",
  },
];

const importZones = [
  ...serverImportZones,
  ...appLayers.map((layer, index) => ({
    target: layer,
    from: [...appLayers.slice(index + 1), 'src/native'],
  })),
  ...listDirectories('src/ui/features').map(featureName => ({
    target: `src/ui/features/${featureName}`,
    from: 'src/ui/features',
    except: [featureName],
    message: 'Move what two features use to src/ui/shared.',
  })),
  { target: 'src/native', from: ['src/data', 'src/ui'] },
  { target: ['src', 'packages'], from: 'server' },
  { target: ['server', 'packages'], from: 'src' },
  { target: ['index.js', 'src', 'server', 'packages'], from: ['dev', 'e2e', 'bench', 'scripts'] },
];

/** The hooks that read and write server data. */
const queryHookImports = {
  regex: '^@tanstack/react-query$|/api(/|$)',
  importNamePattern:
    '^use(RouteQuery|PagedRouteQuery|RouteMutation|DownloadMutation|SaveMutation|SetRouteData|Query|Queries|InfiniteQuery|Mutation|QueryClient)$',
  message: "Call it in the feature's hooks/<topic>Queries.ts.",
};

const forbiddenNativeImports = [
  {
    name: 'react-native',
    importNames: ['Modal'],
    message:
      'Use Layer: iOS freezes when a Modal closes while it presents another view controller.',
  },
  {
    name: 'react-native',
    importNames: ['StatusBar'],
    message: 'Use useStatusBarStyle: StatusBar fails with view-controller-based appearance on iOS.',
  },
];

const hermesMessage = 'Hermes does not provide it.';

const hermesRules = {
  'no-restricted-globals': [
    'error',
    ...['structuredClone', 'crypto', 'TextDecoder'].map(name => ({ name, message: hermesMessage })),
    { name: 'URL', message: "React Native's URL is not a standard parser." },
  ],
  'no-restricted-properties': [
    'error',
    ...[
      { object: 'AbortSignal', property: 'timeout' },
      { object: 'AbortSignal', property: 'any' },
      { object: 'Array', property: 'fromAsync' },
      { object: 'Map', property: 'groupBy' },
      { object: 'Object', property: 'groupBy' },
      { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'] },
      { property: 'toSorted' },
    ].map(restriction => ({ ...restriction, message: hermesMessage })),
    ...['getHours', 'getMinutes', 'getDay', 'getDate'].map(property => ({
      property,
      message: 'Use moment: Hermes does not follow a change of time zone.',
    })),
    { object: 'z', property: 'url', message: 'Use webUrlSchema.' },
    { object: 'z', property: 'httpUrl', message: 'Use webUrlSchema.' },
  ],
};

/** A word in SQL text that is not a type, one of these keywords, a function or inside quotes. */
const sqlNamePattern =
  /(?<![:.\w])(?!(array|at|interval|select|time|zone)\b)[a-z]\w*\b(?![.(])(?=([^']*'[^']*')*[^']*$)/i;

const serverRules = {
  'no-restricted-syntax': [
    'error',
    {
      selector: `TaggedTemplateExpression[tag.name='sql'] > TemplateLiteral > TemplateElement[value.raw=${sqlNamePattern}]`,
      message:
        'tsc cannot check names in SQL text. Use the query builder, or interpolate eb.ref().',
    },
    {
      selector:
        'MemberExpression[object.name=/^(sql|CompiledQuery)$/][property.name=/^(raw|ref|id|table)$/]',
      message: 'tsc cannot check this name. Use the query builder, or eb.ref().',
    },
    {
      selector:
        'Program > *:not(:has(TSTypeReference[typeName.name=/^(Transaction|ChangeContext)$/])) MemberExpression[property.name=/^for(NoKeyUpdate|Update|KeyShare|Share)$/]',
      message: 'A lock lasts until its transaction ends, so the function must take a Transaction.',
    },
  ],
};

function assignProject(files, project) {
  return {
    files,
    languageOptions: { parserOptions: { project, tsconfigRootDir: import.meta.dirname } },
  };
}

export default defineConfig(
  globalIgnores(['android', 'ios', 'build', 'vendor', 'importAliases.d.ts']),
  js.configs.recommended,
  {
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx', '.js'],
      'import-x/ignore': ['node_modules'],
      'import-x/resolver-next': [createTypeScriptImportResolver({ project: 'tsconfig.base.json' })],
    },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'no-restricted-imports': ['error', { paths: forbiddenNativeImports }],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': ['error', { 'prefer-inline': true }],
      'import-x/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@{stickside,domain,data,ui,server,dev}/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    ignores: testFiles,
    rules: { 'import-x/no-restricted-paths': ['error', { zones: importZones }] },
  },
  { files: ['*.{js,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescript.configs.strictTypeChecked],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-import-type-side-effects': 'error',
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  assignProject(['src/**/*.{ts,tsx}'], 'tsconfig.json'),
  assignProject(['{server,packages}/**/*.ts'], 'server/tsconfig.json'),
  assignProject(['{dev,e2e,bench,scripts}/**/*.{ts,tsx}', '*.mts'], 'dev/tsconfig.json'),
  {
    files: ['src/**/*.{ts,tsx}', 'dev/**/*.tsx'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['src/ui/**/*.{ts,tsx}'],
    ignores: ['**/*Queries.ts', 'src/ui/shared/api/**', ...testFiles],
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: forbiddenNativeImports, patterns: [queryHookImports] },
      ],
    },
  },
  { files: ['dev/testing/forbidNativeComponents.ts'], rules: { 'no-restricted-imports': 'off' } },
  { files: ['index.js', '{src,packages}/**/*.{ts,tsx}'], ignores: testFiles, rules: hermesRules },
  {
    files: ['server/src/**/*.ts'],
    ignores: [...testFiles, 'server/src/db/migrateDatabase.ts'],
    rules: serverRules,
  },
  {
    // Kysely infers the types of queries and their rows.
    files: ['server/src/**/*{Queries,Fragments}.ts'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'off' },
  },
  {
    // The rule does not see that `Scene[]` types the methods of its elements.
    files: ['e2e/screenshots/scenes/*.ts'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'off' },
  },
  {
    // Tests carry no type annotations, so their values are often `any`.
    files: testFiles,
    rules: {
      '@typescript-eslint/no-unsafe-argument': 'off',
      '@typescript-eslint/no-unsafe-assignment': 'off',
      '@typescript-eslint/no-unsafe-call': 'off',
      '@typescript-eslint/no-unsafe-member-access': 'off',
      '@typescript-eslint/no-unsafe-return': 'off',
    },
  },
);
