/** Builds both release bundles as the phone builds do: Metro, then `hermesc -O`. */
import { execFileSync } from 'node:child_process';
import { mkdirSync, statSync } from 'node:fs';
import path from 'node:path';

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function getHermescPath(): string {
  const relativePath = HERMESC_PATHS[process.platform];
  if (relativePath === undefined) {
    throw new Error(`hermesc has no build for platform "${process.platform}"`);
  }
  return require.resolve(`hermes-compiler/hermesc/${relativePath}`);
}

function runProgram(executablePath: string, args: string[]): void {
  execFileSync(executablePath, args, {
    cwd: PROJECT_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function formatFileSize(filePath: string): string {
  return `${statSync(filePath).size.toLocaleString('en-US')} bytes`;
}

function buildBundle(platform: 'android' | 'ios'): void {
  const outputDirectory = path.join(PROJECT_DIRECTORY, 'dist', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  mkdirSync(outputDirectory, { recursive: true });

  runProgram(process.execPath, [
    path.join(PROJECT_DIRECTORY, 'node_modules/react-native/cli.js'),
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--assets-dest=${outputDirectory}`,
  ]);
  runProgram(getHermescPath(), [
    '-O',
    '-w',
    // Gradle's default flags move the debug tables to a source map; Xcode's do not.
    ...(platform === 'android' ? ['-output-source-map'] : []),
    '-emit-binary',
    '-out',
    bytecodePath,
    bundlePath,
  ]);

  console.log(
    `${platform}: JavaScript ${formatFileSize(bundlePath)}, bytecode ${formatFileSize(bytecodePath)}`,
  );
}

buildBundle('android');
buildBundle('ios');
