// app.config.ts has registered the loader for these TypeScript modules.
const { APP_GROUP } = require('../../src/lib/nativeIdentifiers');
const { darkColors, lightColors } = require('../../src/theme/colors');

const getDynamicColor = (name) => ({ light: lightColors[name], dark: darkColors[name] });

/** @type {import('@bacons/apple-targets/app.plugin').Config} */
module.exports = {
  type: 'widget',
  name: 'MinutaWidgets',
  displayName: 'Minuta',
  deploymentTarget: '16.4',
  entitlements: { 'com.apple.security.application-groups': [APP_GROUP] },
  colors: {
    $accent: getDynamicColor('accent'),
    $widgetBackground: getDynamicColor('card'),
    // The live activity is always dark, like the Recorder.
    recorderBackground: darkColors.background,
    recorderAccent: darkColors.danger,
  },
};
