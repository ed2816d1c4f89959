import { existsSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { compileNativeStyles } from '../testing/jest/compileNativeStyles';
import { findUnresolvedClasses, type NativeRules } from './inspectClassNames';
import {
  PLATFORMS,
  REACT_NATIVE_CLI,
  reportCheck,
  resolveRootPath,
  runNodeScript,
  type Platform,
} from './repository';

const CODEGEN_SCRIPT = 'node_modules/react-native/scripts/generate-codegen-artifacts.js';

interface PackageManifest {
  name: string;
  dependencies: Record<string, string>;
  codegenConfig?: { name: string; includesGeneratedCode?: boolean };
}

interface AutolinkingConfig {
  project: Partial<Record<Platform, object | null>>;
  dependencies: Record<string, { platforms: Record<Platform, object | null> }>;
}

function readJson<Content>(relativePath: string): Content {
  return JSON.parse(readFileSync(resolveRootPath(relativePath), 'utf8'));
}

function listFiles(directory: string): string[] {
  return readdirSync(resolveRootPath(directory), { recursive: true, encoding: 'utf8' }).map(
    filePath => `${directory}/${filePath.replaceAll('\\', '/')}`,
  );
}

function findNativeLibraries(): PackageManifest[] {
  return Object.keys(readJson<PackageManifest>('package.json').dependencies)
    .filter(name => existsSync(resolveRootPath('node_modules', name, 'android')))
    .map(name => readJson<PackageManifest>(`node_modules/${name}/package.json`));
}

function checkAutolinking(platform: Platform, libraries: PackageManifest[]): void {
  const config: AutolinkingConfig = JSON.parse(
    runNodeScript(REACT_NATIVE_CLI, ['config', '--platform', platform]),
  );
  const errors = libraries
    .filter(({ name }) => !config.dependencies[name]?.platforms[platform])
    .map(({ name }) => `${name} is not autolinked`);
  if (!config.project[platform]) {
    errors.push(`The React Native CLI finds no project in ${platform}/`);
  }
  reportCheck(`${platform} autolinking of ${libraries.length} libraries`, errors);
}

function checkCodegen(platform: Platform, libraries: PackageManifest[]): void {
  const outputDirectory = `build/codegen/${platform}`;
  rmSync(resolveRootPath(outputDirectory), { recursive: true, force: true });
  runNodeScript(CODEGEN_SCRIPT, ['-p', '.', '-t', platform, '-o', outputDirectory]);
  const generatedPaths = listFiles(outputDirectory);
  const specNames = libraries.flatMap(({ codegenConfig }) =>
    codegenConfig && !codegenConfig.includesGeneratedCode ? [codegenConfig.name] : [],
  );
  const errors = specNames
    .filter(name => !generatedPaths.some(generatedPath => generatedPath.includes(name)))
    .map(name => `Codegen generated no file for the spec ${name}`);
  reportCheck(`${platform} codegen of ${specNames.length} specs`, errors);
}

async function checkClassNames(platform: Platform): Promise<void> {
  await compileNativeStyles(platform);
  const { rules = {} } = readJson<{ rules?: NativeRules }>(`build/jest/styles.${platform}.json`);
  const sourcePaths = ['App.tsx', ...listFiles('src')].filter(
    filePath => /\.tsx?$/.test(filePath) && !filePath.includes('/tests/'),
  );
  const errors = sourcePaths.flatMap(filePath =>
    findUnresolvedClasses(filePath, readFileSync(resolveRootPath(filePath), 'utf8'), rules),
  );
  reportCheck(`${platform} Tailwind classes in ${sourcePaths.length} files`, errors);
}

async function checkNativeProjects(): Promise<void> {
  const libraries = findNativeLibraries();
  for (const platform of PLATFORMS) {
    checkAutolinking(platform, libraries);
    checkCodegen(platform, libraries);
    await checkClassNames(platform);
  }
}

void checkNativeProjects();
