import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

const projectDirectory = path.resolve(import.meta.dirname, '..');
const outputDirectory = path.join(projectDirectory, 'build');
const bytecodeTargetBytes = 5_600_000;

function resolvePackageFile(packageName: string, filePath: string): string {
  const manifestPath = createRequire(import.meta.url).resolve(`${packageName}/package.json`);
  return path.join(path.dirname(manifestPath), filePath);
}

function getHermesCompilerPath(): string {
  const executables: Partial<Record<NodeJS.Platform, string>> = {
    darwin: 'osx-bin/hermesc',
    win32: 'win64-bin/hermesc.exe',
  };
  const executable = executables[process.platform] ?? 'linux64-bin/hermesc';
  return resolvePackageFile('hermes-compiler', `hermesc/${executable}`);
}

function runExecutable(executable: string, commandArguments: string[]): void {
  execFileSync(executable, commandArguments, { cwd: projectDirectory, stdio: 'inherit' });
}

function assertNoDevModules(sourceMapPath: string): void {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] };
  const devModules = sources
    .map(source => path.relative(projectDirectory, source))
    .filter(source => source.startsWith(`dev${path.sep}`));
  if (devModules.length > 0) {
    throw new Error(`The release bundle contains modules from dev/: ${devModules.join(', ')}`);
  }
}

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

/** Uses the flags of the native release builds, and returns a line with the sizes. */
function buildBundle(platform: string): string {
  const bundlePath = path.join(outputDirectory, `${platform}.js`);
  const bytecodePath = path.join(outputDirectory, `${platform}.hbc`);
  const sourceMapPath = `${bundlePath}.map`;

  runExecutable(process.execPath, [
    resolvePackageFile('react-native', 'cli.js'),
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  assertNoDevModules(sourceMapPath);
  runExecutable(getHermesCompilerPath(), [
    '-w',
    '-O',
    '-emit-binary',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);

  const bundleSize = formatMegabytes(statSync(bundlePath).size);
  const bytecodeSize = formatMegabytes(statSync(bytecodePath).size);
  return `${platform}: ${bundleSize} of JavaScript, ${bytecodeSize} of bytecode`;
}

mkdirSync(outputDirectory, { recursive: true });
console.log(['android', 'ios'].map(buildBundle).join('\n'));
console.log(`Bytecode target: at most ${formatMegabytes(bytecodeTargetBytes)}`);
