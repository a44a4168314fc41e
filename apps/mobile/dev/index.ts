// The entry point of the browser preview. It hands stand-ins to the same App as the phone's.
import '../src/theme/unistyles';
import './preview.css';

import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { registerRootComponent } from 'expo';

// Skia must be loaded before any module that imports it.
void LoadSkiaWeb({ locateFile: (fileName) => `/${fileName}` }).then(async () => {
  const { PreviewApp } = await import('./PreviewApp');
  registerRootComponent(PreviewApp);
});
