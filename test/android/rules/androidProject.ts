import { existsSync, readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { dependencies } from '../../../package.json';

const MAIN_DIRECTORY = 'android/app/src/main';
export const MANIFEST_PATH = 'AndroidManifest.xml';

export interface AndroidProject {
  /** Text by path under src/main; a binary file has empty text. */
  files: Record<string, string>;
  libraryManifests: string[];
  specs: string[];
}

/** Returns one message for each violation. */
export type Rule = (project: AndroidProject) => string[];

function readText(filePath: string): string {
  return readFileSync(filePath, 'utf8');
}

function readMainFiles(): AndroidProject['files'] {
  const filePaths = readdirSync(MAIN_DIRECTORY, { recursive: true })
    .map(filePath => filePath.split(path.sep).join('/'))
    .filter(filePath => path.extname(filePath) !== '');
  return Object.fromEntries(
    filePaths.map(filePath => [
      filePath,
      /\.(kt|xml)$/.test(filePath)
        ? readText(path.join(MAIN_DIRECTORY, filePath))
        : '',
    ]),
  );
}

function readLibraryManifests(): string[] {
  return Object.keys(dependencies).flatMap(name => {
    // Libraries that ship both use the first with Android Gradle plugin 8.
    const manifestPath = ['AndroidManifestNew.xml', MANIFEST_PATH]
      .map(fileName => `node_modules/${name}/android/src/main/${fileName}`)
      .find(existsSync);
    return manifestPath ? [readText(manifestPath)] : [];
  });
}

export function readAndroidProject(): AndroidProject {
  return {
    files: readMainFiles(),
    libraryManifests: readLibraryManifests(),
    specs: readdirSync('src/specs').map(name => readText(`src/specs/${name}`)),
  };
}

/** `[path, text]` of each file whose path matches `pathPattern`. */
export function listFiles(
  project: AndroidProject,
  pathPattern: RegExp,
): [string, string][] {
  return Object.entries(project.files).filter(([filePath]) =>
    pathPattern.test(filePath),
  );
}

/** `[path, code]` of each Kotlin file, with comments removed. */
export function listKotlinFiles(project: AndroidProject): [string, string][] {
  const stringOrComment = /("(?:\\.|[^"\\\n])*")|\/\*[^]*?\*\/|\/\/.*/g;
  return listFiles(project, /\.kt$/).map(([filePath, text]) => [
    filePath,
    text.replace(stringOrComment, '$1'),
  ]);
}

export function findDuplicates(values: string[]): string[] {
  return values.filter((value, index) => values.indexOf(value) !== index);
}
