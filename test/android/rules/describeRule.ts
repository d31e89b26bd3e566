import {
  MANIFEST_PATH,
  readAndroidProject,
  type AndroidProject,
  type Rule,
} from './androidProject';

const project = readAndroidProject();

/** An in-memory copy of the project with `text` at `filePath`. */
export function withFile(filePath: string, text: string): AndroidProject {
  return { ...project, files: { ...project.files, [filePath]: text } };
}

export function withKotlin(code: string): AndroidProject {
  return withFile('java/Seeded.kt', `package app.perch\n\n${code}\n`);
}

export function withValues(xml: string, directory = 'values'): AndroidProject {
  return withFile(
    `res/${directory}/seeded.xml`,
    `<resources>${xml}</resources>`,
  );
}

export function withComponent(xml: string): AndroidProject {
  const manifest = project.files[MANIFEST_PATH];
  return withFile(
    MANIFEST_PATH,
    manifest.replace('</application>', `${xml}$&`),
  );
}

export function withLibraryManifest(xml: string): AndroidProject {
  const manifest = `<manifest package="com.library">${xml}</manifest>`;
  return {
    ...project,
    libraryManifests: [...project.libraryManifests, manifest],
  };
}

export function withSpec(text: string): AndroidProject {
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
