// Runs each step of a native build that needs neither Xcode nor the Android SDK.
import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { mkdtemp, readdir, readFile, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '..');
const PLATFORMS = ['android', 'ios'];
const DEVELOPMENT_DIRECTORIES = ['dev', 'test'];
const BYTES_PER_MEGABYTE = 1_000_000;
const MAX_BYTECODE_BYTES = 9 * BYTES_PER_MEGABYTE;

const REACT_NATIVE_CLI = 'node_modules/react-native/cli.js';
const CODEGEN_SCRIPT = 'node_modules/react-native/scripts/generate-codegen-artifacts.js';
const HERMES_SYSTEM_NAME = process.platform === 'darwin' ? 'osx' : 'linux64';
const HERMES_COMPILER = `node_modules/hermes-compiler/hermesc/${HERMES_SYSTEM_NAME}-bin/hermesc`;

async function runCommand(executable, commandArguments, environment = {}) {
  const env = { ...process.env, ...environment };
  const options = { cwd: PROJECT_DIRECTORY, env, maxBuffer: Infinity };
  const { stdout } = await promisify(execFile)(executable, commandArguments, options);
  return stdout;
}

function runNodeScript(scriptPath, scriptArguments, environment) {
  return runCommand(process.execPath, [scriptPath, ...scriptArguments], environment);
}

async function checkAutolinking() {
  const { project, dependencies } = JSON.parse(await runNodeScript(REACT_NATIVE_CLI, ['config']));
  const libraries = Object.values(dependencies);
  for (const platform of PLATFORMS) {
    assert(project[platform], `react-native config found no ${platform} project`);
    for (const { name, platforms } of libraries) {
      assert(platforms[platform], `Library ${name} does not autolink on ${platform}`);
    }
  }
  console.log(`Autolinking: ${libraries.length} libraries on both platforms`);
}

async function checkCodegen(outputDirectory) {
  const codegenDirectory = path.join(outputDirectory, 'codegen');
  const codegenArguments = [
    `--path=${PROJECT_DIRECTORY}`,
    '--targetPlatform=all',
    `--outputPath=${codegenDirectory}`,
    '--forceOutputPath',
  ];
  // Codegen does not delete its own temporary directories.
  await runNodeScript(CODEGEN_SCRIPT, codegenArguments, { TMPDIR: outputDirectory });
  const outputPaths = await readdir(codegenDirectory, { recursive: true });
  const headerCount = outputPaths.filter(outputPath => outputPath.endsWith('.h')).length;
  assert(headerCount > 0, `Codegen wrote no header to ${codegenDirectory}`);
  console.log(`Codegen: ${headerCount} headers`);
}

/** Like Gradle and Xcode, this leaves minification to the Hermes compiler. */
async function createBundle({ platform, entryFile, isDebug, outputDirectory }) {
  const bundlePath = path.join(outputDirectory, `${platform}.${path.basename(entryFile)}.bundle`);
  const sourceMapPath = `${bundlePath}.map`;
  await runNodeScript(REACT_NATIVE_CLI, [
    'bundle',
    `--platform=${platform}`,
    `--entry-file=${entryFile}`,
    `--dev=${isDebug}`,
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${path.join(outputDirectory, platform)}`,
  ]);
  const { sources } = JSON.parse(await readFile(sourceMapPath, 'utf8'));
  return { bundlePath, modulePaths: sources };
}

function isDevelopmentModule(modulePath) {
  const [topLevelDirectory] = path.relative(PROJECT_DIRECTORY, modulePath).split(path.sep);
  return DEVELOPMENT_DIRECTORIES.includes(topLevelDirectory);
}

/** Uses the flags of a release build, and resolves with the bytecode's size in bytes. */
async function compileBytecode(bundlePath) {
  const bytecodePath = `${bundlePath}.hbc`;
  const flags = ['-w', '-emit-binary', '-O', '-output-source-map'];
  await runCommand(HERMES_COMPILER, [...flags, '-out', bytecodePath, bundlePath]);
  const { size } = await stat(bytecodePath);
  return size;
}

async function checkReleaseBundle(platform, outputDirectory) {
  const { bundlePath, modulePaths } = await createBundle({
    platform,
    entryFile: 'index.js',
    isDebug: false,
    outputDirectory,
  });
  const developmentModules = modulePaths.filter(isDevelopmentModule);
  assert(
    developmentModules.length === 0,
    `The ${platform} release bundle has development modules: ${developmentModules.join(', ')}`,
  );

  const byteCount = await compileBytecode(bundlePath);
  const megabytes = (byteCount / BYTES_PER_MEGABYTE).toFixed(2);
  console.log(
    `Release bundle (${platform}): ${modulePaths.length} modules, ${megabytes} MB of bytecode`,
  );
  if (byteCount > MAX_BYTECODE_BYTES) {
    // The remaining checks do not depend on the size, so they still run.
    console.error(
      `The ${platform} bytecode has ${byteCount} bytes, which exceeds ${MAX_BYTECODE_BYTES}`,
    );
    process.exitCode = 1;
  }
}

async function checkDebugBundle(platform, outputDirectory) {
  const { modulePaths } = await createBundle({
    platform,
    entryFile: 'dev/nativeEntry.tsx',
    isDebug: true,
    outputDirectory,
  });
  console.log(`Debug bundle (${platform}): ${modulePaths.length} modules`);
}

const outputDirectory = await mkdtemp(path.join(tmpdir(), 'wend-check-native-'));
try {
  await checkAutolinking();
  await checkCodegen(outputDirectory);
  for (const platform of PLATFORMS) {
    await checkReleaseBundle(platform, outputDirectory);
  }
  // The debug entry adds no platform-specific module, so one platform covers it.
  await checkDebugBundle('android', outputDirectory);
} finally {
  await rm(outputDirectory, { recursive: true, force: true });
}
