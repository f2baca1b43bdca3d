// A temporary copy of the project, so that prebuild never changes the working tree.
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PREBUILD_INPUTS = [
  'app.config.ts',
  'assets',
  'modules',
  'package.json',
  'plugins',
  'react-native.config.js',
];

interface ExpoModule {
  packageName: string;
  /** iOS only. */
  modules?: { class: string }[];
  /** Android only. */
  projects?: { sourceDir: string; modules: { classifier: string }[] }[];
}

interface NativeLibrary {
  name: string;
  platforms: { android?: { sourceDir: string }; ios?: { podspecPath: string } };
}

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'low-nine-prebuild-'));

export function resolveProjectPath(filePath: string): string {
  return path.resolve(projectDirectory, filePath);
}

export function readProjectFile(filePath: string): string {
  return readFileSync(resolveProjectPath(filePath), 'utf8');
}

function runNodeScript(moduleName: string, scriptArguments: string[]): string {
  return execFileSync(process.execPath, [require.resolve(moduleName), ...scriptArguments], {
    cwd: projectDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

export function generateProject(): void {
  for (const input of PREBUILD_INPUTS) {
    cpSync(input, resolveProjectPath(input), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), resolveProjectPath('node_modules'), 'junction');
  runNodeScript('expo/bin/cli', ['prebuild', '--no-install']);
}

export function removeProject(): void {
  rmSync(projectDirectory, { recursive: true });
}

function runAutolinking(command: string, platform: string): string {
  return runNodeScript('expo/bin/autolinking', [command, '--platform', platform, '--json']);
}

export function listExpoModules(platform: 'android' | 'apple'): ExpoModule[] {
  return JSON.parse(runAutolinking('resolve', platform)).modules;
}

export function listNativeLibraries(platform: 'android' | 'ios'): NativeLibrary[] {
  return Object.values(JSON.parse(runAutolinking('react-native-config', platform)).dependencies);
}
