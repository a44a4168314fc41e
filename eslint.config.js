const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

// A layer imports only from the layers after it.
const LAYERS = ['screens', 'components', 'hooks', 'state', 'sync', 'api'];
const getLayerPath = (layer) => `apps/mobile/src/${layer}`;

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: getLayerPath(layer),
  from: LAYERS.slice(0, index + 1).map(getLayerPath),
}));
const productionZone = {
  target: ['apps/mobile/src', 'apps/mobile/App.tsx', 'apps/mobile/index.ts'],
  from: ['apps/mobile/dev', 'apps/mobile/test'],
};

module.exports = defineConfig([
  globalIgnores(['**/.venv', '**/.expo', '**/dist', 'apps/mobile/src/api/schema.d.ts']),
  expoConfig,
  {
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...layerZones, productionZone] }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      // tsc checks these, and they take minutes because they parse every dependency.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    // Playwright evaluates each of these files as one expression.
    files: ['apps/api/minuta/bot/scripts/*.js'],
    rules: { 'no-unused-expressions': 'off' },
  },
  {
    files: ['apps/mobile/src/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes lacks toSorted.' },
        { property: 'groupBy', message: 'Hermes lacks groupBy.' },
        { property: 'RelativeTimeFormat', message: 'Hermes lacks Intl.RelativeTimeFormat.' },
        { property: 'ListFormat', message: 'Hermes lacks Intl.ListFormat.' },
        { property: 'throwIfAborted', message: "React Native's AbortSignal lacks throwIfAborted." },
      ],
    },
  },
]);
