import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { join, relative, resolve, sep } from 'node:path';

const PROJECT_DIRECTORY = resolve(__dirname, '..');
const PLATFORMS = ['android', 'ios'];
const DEVELOPMENT_DIRECTORIES = ['dev', 'test'];

const HERMESC_BINARIES: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function runProgram(program: string, args: string[]): void {
  execFileSync(program, args, { cwd: PROJECT_DIRECTORY, stdio: 'inherit' });
}

/** Like the native release builds, this leaves minification to hermesc. */
function writeBundle(platform: string, outputDirectory: string): string {
  const bundlePath = join(outputDirectory, 'index.js');
  runProgram(process.execPath, [
    join(PROJECT_DIRECTORY, 'node_modules/react-native/cli.js'),
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${outputDirectory}`,
  ]);
  return bundlePath;
}

function assertNoDevelopmentSources(bundlePath: string): void {
  const { sources } = JSON.parse(
    fs.readFileSync(`${bundlePath}.map`, 'utf8'),
  ) as { sources: string[] };
  const developmentSources = sources
    .map((source) => relative(PROJECT_DIRECTORY, source))
    .filter((source) =>
      DEVELOPMENT_DIRECTORIES.some((name) => source.startsWith(name + sep)),
    );
  if (developmentSources.length > 0) {
    throw new Error(`${bundlePath} contains ${developmentSources.join(', ')}`);
  }
}

function compileBytecode(bundlePath: string): string {
  const binary = HERMESC_BINARIES[process.platform];
  if (!binary) {
    throw new Error(`hermesc has no build for platform=${process.platform}`);
  }
  const bytecodePath = bundlePath.replace(/\.js$/, '.hbc');
  runProgram(
    join(PROJECT_DIRECTORY, 'node_modules/hermes-compiler/hermesc', binary),
    ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath],
  );
  return bytecodePath;
}

for (const platform of PLATFORMS) {
  const outputDirectory = join(PROJECT_DIRECTORY, 'build', platform);
  fs.rmSync(outputDirectory, { recursive: true, force: true });
  fs.mkdirSync(outputDirectory, { recursive: true });
  const bundlePath = writeBundle(platform, outputDirectory);
  assertNoDevelopmentSources(bundlePath);
  const bytecodePath = compileBytecode(bundlePath);
  const sizeMb = (fs.statSync(bytecodePath).size / 1e6).toFixed(1);
  console.log(`${relative(PROJECT_DIRECTORY, bytecodePath)}: ${sizeMb} MB`);
}
