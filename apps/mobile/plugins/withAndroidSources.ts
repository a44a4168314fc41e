import { cpSync } from 'node:fs';
import path from 'node:path';

import { withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';

import { APPLICATION_ID } from '../src/lib/nativeIdentifiers';

/** Copies plugins/android into the app's package, over the widget library's empty provider class. */
const withAndroidSources: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    (projectConfig) => {
      const packageDirectory = path.join(
        projectConfig.modRequest.platformProjectRoot,
        'app/src/main/java',
        ...APPLICATION_ID.split('.'),
      );
      cpSync(path.join(__dirname, 'android'), packageDirectory, { recursive: true });
      return projectConfig;
    },
  ]);

export default withAndroidSources;
