import { APP_DIRECTORY, createTemporaryDirectory, readText, runExpo } from './support/project';

const outputDirectory = createTemporaryDirectory();

function listAppModules(platform: string): string[] {
  const { bundle } = JSON.parse(readText(outputDirectory, 'metadata.json')).fileMetadata[platform];
  const sources: string[] = JSON.parse(readText(outputDirectory, `${bundle}.map`)).sources;
  return sources.filter((source) => !source.includes('node_modules/'));
}

beforeAll(() => {
  // Hermes's bytecode compiler has no build for Linux on Arm.
  runExpo(APP_DIRECTORY, [
    'export',
    '--no-bytecode',
    '--source-maps',
    '--output-dir',
    outputDirectory,
  ]);
});

describe.each(['ios', 'android'])('the %s release bundle', (platform) => {
  it('contains the native adapters', () => {
    expect(listAppModules(platform)).toContain('/apps/mobile/src/device/nativeDevice.ts');
  });

  it('contains no module from dev/ or test/', () => {
    const modules = listAppModules(platform);

    expect(modules.filter((source) => /^\/apps\/mobile\/(dev|test)\//.test(source))).toEqual([]);
  });
});
