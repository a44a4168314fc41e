import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { IOSConfig, withXcodeProject, type ConfigPlugin } from 'expo/config-plugins';

import { buildSiriPhrases } from './nativeStrings';
import { LANGUAGES } from '../src/i18n/languages';

const SOURCE_FILE_NAME = 'MinutaShortcuts.swift';
// A string catalog (.xcstrings) of phrases would require iOS 17.
const PHRASES_FILE_NAME = 'AppShortcuts.strings';

const withSiriPhrases: ConfigPlugin = (config) =>
  withXcodeProject(config, (projectConfig) => {
    const project = projectConfig.modResults;
    const { platformProjectRoot, projectName } = projectConfig.modRequest;
    for (const language of LANGUAGES) {
      // Expo puts the files of its `locales` setting into the same group.
      const groupName = `${projectName}/Supporting/${language}.lproj`;
      const directory = path.join(platformProjectRoot, groupName);
      mkdirSync(directory, { recursive: true });
      writeFileSync(path.join(directory, PHRASES_FILE_NAME), buildSiriPhrases(language));

      IOSConfig.XcodeUtils.ensureGroupRecursively(project, groupName);
      IOSConfig.XcodeUtils.addResourceFileToGroup({
        filepath: `${language}.lproj/${PHRASES_FILE_NAME}`,
        groupName,
        project,
        isBuildFile: true,
      });
      project.addKnownRegion(language);
    }
    return projectConfig;
  });

/**
 * Adds the App Intents to the app's target. They use UIApplication.shared, which does not compile
 * in the widget extension, so they cannot be in a `_shared` directory of targets/.
 */
const withAppIntents: ConfigPlugin = (config) =>
  IOSConfig.XcodeProjectFile.withBuildSourceFile(withSiriPhrases(config), {
    filePath: SOURCE_FILE_NAME,
    contents: readFileSync(path.join(__dirname, 'ios', SOURCE_FILE_NAME), 'utf8'),
    overwrite: true,
  });

export default withAppIntents;
