import {
  MANIFEST_PATH,
  readAndroidProject,
  type AndroidProject,
  type Rule,
} from './androidProject';

const project = readAndroidProject();

/** An in-memory copy of the project with `text` at `filePath`. */
export function createProjectWithFile(
  filePath: string,
  text: string,
): AndroidProject {
  return { ...project, files: { ...project.files, [filePath]: text } };
}

export function createProjectWithKotlin(code: string): AndroidProject {
  return createProjectWithFile(
    'java/Seeded.kt',
    `package app.perch\n\n${code}\n`,
  );
}

export function createProjectWithValues(
  xml: string,
  directory = 'values',
): AndroidProject {
  return createProjectWithFile(
    `res/${directory}/seeded.xml`,
    `<resources>${xml}</resources>`,
  );
}

export function createProjectWithComponent(xml: string): AndroidProject {
  const manifest = project.files[MANIFEST_PATH];
  return createProjectWithFile(
    MANIFEST_PATH,
    manifest.replace('</application>', `${xml}$&`),
  );
}

export function createProjectWithLibraryManifest(xml: string): AndroidProject {
  const manifest = `<manifest package="com.library">${xml}</manifest>`;
  return {
    ...project,
    libraryManifests: [...project.libraryManifests, manifest],
  };
}

export function createProjectWithSpec(text: string): AndroidProject {
  return { ...project, specs: [...project.specs, text] };
}

/**
 * Tests that the project satisfies `rule`, and that `rule` reports each of
 * `seededErrors`: a faulty project and a part of the expected message.
 */
export function describeRule(
  title: string,
  rule: Rule,
  seededErrors: Record<string, [AndroidProject, string]>,
): void {
  describe(title, () => {
    test('holds for the project', () => {
      expect(rule(project)).toEqual([]);
    });

    test.each(Object.entries(seededErrors))(
      'fails on %s',
      (_description, [faultyProject, expectedText]) => {
        expect(rule(faultyProject)).toContainEqual(
          expect.stringContaining(expectedText),
        );
      },
    );
  });
}
