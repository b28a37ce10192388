import { execFileSync } from 'node:child_process';
import { mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { PROJECT_DIRECTORY } from './projectDirectory';

const CODEGEN_SCRIPT_PATH = path.join(
  PROJECT_DIRECTORY,
  'node_modules/react-native/scripts/generate-codegen-artifacts.js',
);

/** Runs codegen and returns its temporary output directory, which the caller removes. */
export function generateCodegenArtifacts(platform: 'ios' | 'android'): string {
  const outputDirectory = mkdtempSync(
    path.join(tmpdir(), `jotbell-codegen-${platform}-`),
  );
  execFileSync(
    process.execPath,
    [
      CODEGEN_SCRIPT_PATH,
      `--path=${PROJECT_DIRECTORY}`,
      `--targetPlatform=${platform}`,
      `--outputPath=${outputDirectory}`,
    ],
    { cwd: PROJECT_DIRECTORY, stdio: 'pipe' },
  );
  return outputDirectory;
}
