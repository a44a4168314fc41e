import { withStringsXml, type ConfigPlugin } from 'expo/config-plugins';

import { buildNativeStrings } from './nativeStrings';

/** A release build's lint fails unless each translated string has a translatable default. */
const withAndroidDefaultStrings: ConfigPlugin = (config) =>
  withStringsXml(config, (stringsConfig) => {
    const { resources } = stringsConfig.modResults;
    const defaults = buildNativeStrings('en').android;
    resources.string = [
      ...(resources.string ?? []).filter((item) => !(item.$.name in defaults)),
      ...Object.entries(defaults).map(([name, text]) => ({ $: { name }, _: text })),
    ];
    return stringsConfig;
  });

export default withAndroidDefaultStrings;
