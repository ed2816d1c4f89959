import { invariant } from 'es-toolkit';
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { SourceMap } from 'node:module';
import path from 'node:path';
import { findBundleErrors, sumSizesByPackage, type BundledModule } from './inspectBundle';
import {
  PLATFORMS,
  REACT_NATIVE_CLI,
  reportCheck,
  resolveRootPath,
  ROOT_DIRECTORY,
  runNodeScript,
  type Platform,
} from './repository';

const REPORTED_PACKAGE_COUNT = 12;

const HERMES_COMPILERS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function bundleJavaScript(platform: Platform, bundlePath: string): void {
  runNodeScript(REACT_NATIVE_CLI, [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=true',
    '--max-workers=2',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
}

function compileBytecode(bundlePath: string, bytecodePath: string): void {
  const compiler = HERMES_COMPILERS[process.platform];
  invariant(compiler, `hermes-compiler has no binary for the platform ${process.platform}`);
  const compilerPath = resolveRootPath('node_modules/hermes-compiler/hermesc', compiler);
  // These are the flags of the Gradle release build.
  const flags = ['-w', '-emit-binary', '-O', '-output-source-map'];
  execFileSync(compilerPath, [...flags, '-out', bytecodePath, bundlePath]);
}

function getRelativePath(sourcePath: string): string {
  return path.relative(ROOT_DIRECTORY, resolveRootPath(sourcePath)).replaceAll(path.sep, '/');
}

// A minified Metro bundle has one module on each line.
function measureModules(bundlePath: string, sourceMap: SourceMap): BundledModule[] {
  return readFileSync(bundlePath, 'utf8')
    .split('\n')
    .flatMap((line, lineIndex) => {
      const entry = sourceMap.findEntry(lineIndex, Math.floor(line.length / 2));
      if (!('originalSource' in entry) || !entry.originalSource) {
        return [];
      }
      return { path: getRelativePath(entry.originalSource), sizeBytes: line.length };
    });
}

function buildBundle(platform: Platform): void {
  const bundlePath = resolveRootPath('build', platform, 'index.js');
  const bytecodePath = resolveRootPath('build', platform, 'index.hbc');
  mkdirSync(path.dirname(bundlePath), { recursive: true });
  console.log(`Bundling ${platform}`);
  bundleJavaScript(platform, bundlePath);
  compileBytecode(bundlePath, bytecodePath);

  const sourceMap = new SourceMap(JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')));
  const modules = measureModules(bundlePath, sourceMap);
  console.log('Largest packages, as minified JavaScript:');
  for (const { name, sizeBytes } of sumSizesByPackage(modules).slice(0, REPORTED_PACKAGE_COUNT)) {
    console.log(`${(sizeBytes / 1000).toFixed(0).padStart(7)} kB  ${name}`);
  }
  const bytecodeBytes = statSync(bytecodePath).size;
  reportCheck(
    `${platform} release bundle: ${(bytecodeBytes / 1e6).toFixed(2)} MB of Hermes bytecode`,
    findBundleErrors(sourceMap.payload.sources.map(getRelativePath), bytecodeBytes),
  );
}

PLATFORMS.forEach(buildBundle);
