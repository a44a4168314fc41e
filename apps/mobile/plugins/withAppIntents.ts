import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import {
  IOSConfig,
  withXcodeProject,
  type ConfigPlugin,
  type XcodeProject,
} from 'expo/config-plugins';

import { buildSiriPhrases } from './nativeStrings';
import type { Language } from '../src/api/types';
import { LANGUAGES } from '../src/i18n/languages';

const SOURCE_FILE_NAME = 'MinutaShortcuts.swift';
// A string catalog (.xcstrings) of phrases would require iOS 17.
const PHRASES_FILE_NAME = 'AppShortcuts.strings';

const getPhrasesPath = (projectName: string, language: Language) =>
  `${projectName}/Supporting/${language}.lproj/${PHRASES_FILE_NAME}`;

/** Xcode skips Siri's training on the phrases unless all translations are one build file. */
function addPhrasesVariantGroup(project: XcodeProject, projectName: string): void {
  if (project.findPBXVariantGroupKey({ name: PHRASES_FILE_NAME })) return;
  // addLocalizationVariantGroup requires a parent group with this name.
  IOSConfig.XcodeUtils.ensureGroupRecursively(project, 'Resources');
  const variantGroup = project.addLocalizationVariantGroup(PHRASES_FILE_NAME);
  for (const language of LANGUAGES) {
    const file = project.addFile(getPhrasesPath(projectName, language), variantGroup.fileRef);
    project.pbxFileReferenceSection()[file.fileRef].name = language;
    project.addKnownRegion(language);
  }
}

const withSiriPhrases: ConfigPlugin = (config) =>
  withXcodeProject(config, (projectConfig) => {
    const { platformProjectRoot, projectRoot } = projectConfig.modRequest;
    const projectName = IOSConfig.XcodeUtils.getProjectName(projectRoot);
    for (const language of LANGUAGES) {
      const filePath = path.join(platformProjectRoot, getPhrasesPath(projectName, language));
      mkdirSync(path.dirname(filePath), { recursive: true });
      writeFileSync(filePath, buildSiriPhrases(language));
    }
    addPhrasesVariantGroup(projectConfig.modResults, projectName);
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
