import {
  ALLOWED_EXPORTED_COMPONENTS,
  ALLOWED_PERMISSIONS,
} from '../allowLists';
import {
  MANIFEST_PATH,
  findDuplicates,
  listKotlinFiles,
  type AndroidProject,
  type Rule,
} from './androidProject';
import { listKotlinClasses } from './kotlinClasses';
import { listElements, parseXml, type XmlElement } from './xml';

const APP_PACKAGE = 'app.perch';
const PERMISSION_PREFIX = 'android.permission.';

const SUPERCLASS_PATTERNS = {
  application: /^Application$/,
  activity: /Activity$/,
  service: /Service$/,
  receiver: /^(BroadcastReceiver|AppWidgetProvider)$/,
  provider: /^(Content|File)Provider$/,
};

interface ManifestEntry extends XmlElement {
  /** `android:name`, with a leading dot resolved. */
  name: string;
}

function parseManifest(text: string, namespace = ''): ManifestEntry[] {
  const root = parseXml(text);
  const packageName = root.attributes.package ?? namespace;
  return listElements(root)
    .filter(({ attributes }) => attributes['android:name'])
    .map(element => ({
      ...element,
      name: element.attributes['android:name'].replace(
        /^\./,
        `${packageName}.`,
      ),
    }));
}

/** The app's and the libraries' entries, after `tools:node="remove"`. */
function listMergedEntries(project: AndroidProject): ManifestEntry[] {
  const entries = [
    ...parseManifest(project.files[MANIFEST_PATH], APP_PACKAGE),
    ...project.libraryManifests.flatMap(text => parseManifest(text)),
  ];
  const removedNames = entries
    .filter(({ attributes }) => attributes['tools:node'] === 'remove')
    .map(({ name }) => name);
  return entries.filter(({ name }) => !removedNames.includes(name));
}

function listComponents(project: AndroidProject): ManifestEntry[] {
  return listMergedEntries(project).filter(
    ({ tag }) => tag in SUPERCLASS_PATTERNS || tag === 'activity-alias',
  );
}

function listPermissions(project: AndroidProject): string[] {
  return listMergedEntries(project)
    .filter(({ tag }) => tag.startsWith('uses-permission'))
    .map(({ name }) => name.replace(PERMISSION_PREFIX, ''));
}

export const findComponentsWithoutClass: Rule = project => {
  const classes = listKotlinClasses(project);
  return listComponents(project)
    .filter(
      ({ name, tag }) =>
        name.startsWith(APP_PACKAGE) && tag in SUPERCLASS_PATTERNS,
    )
    .filter(
      ({ name, tag }) =>
        !classes.some(
          ({ qualifiedName, isAbstract, externalSuperclass }) =>
            qualifiedName === name &&
            !isAbstract &&
            SUPERCLASS_PATTERNS[tag].test(externalSuperclass),
        ),
    )
    .map(({ name, tag }) => `${tag} ${name}`);
};

export const findUndeclaredComponentClasses: Rule = project => {
  const declaredNames = listComponents(project).map(({ name }) => name);
  const patterns = Object.values(SUPERCLASS_PATTERNS);
  return listKotlinClasses(project)
    .filter(({ isAbstract }) => !isAbstract)
    .filter(({ externalSuperclass }) =>
      patterns.some(pattern => pattern.test(externalSuperclass)),
    )
    .map(({ qualifiedName }) => qualifiedName)
    .filter(name => !declaredNames.includes(name));
};

export const findFiltersWithoutExportedAttribute: Rule = project =>
  listComponents(project)
    .filter(({ children }) =>
      children.some(child => child.tag === 'intent-filter'),
    )
    .filter(({ attributes }) => !attributes['android:exported'])
    .map(({ name }) => name);

export const findDuplicateAuthorities: Rule = project => {
  const providers = listComponents(project).filter(
    ({ attributes }) => attributes['android:authorities'],
  );
  // The app's entry comes first, and overrides a library's of the same name.
  const authorities = providers
    .filter(
      entry => entry === providers.find(({ name }) => name === entry.name),
    )
    .map(({ attributes }) => attributes['android:authorities']);
  return findDuplicates(authorities);
};

export const findMissingForegroundPermissions: Rule = project => {
  const permissions = listPermissions(project);
  return listComponents(project)
    .flatMap(
      ({ attributes }) =>
        attributes['android:foregroundServiceType']?.split('|') ?? [],
    )
    .map(type => type.replace(/[A-Z]/g, '_$&').toUpperCase())
    .flatMap(type => ['FOREGROUND_SERVICE', `FOREGROUND_SERVICE_${type}`])
    .filter(permission => !permissions.includes(permission));
};

export const findUndeclaredKotlinPermissions: Rule = project => {
  const permissions = listPermissions(project);
  return listKotlinFiles(project)
    .flatMap(([, code]) => code.match(/(?<=Manifest\.permission\.)\w+/g) ?? [])
    .filter(permission => !permissions.includes(permission));
};

function findDifferences(actual: string[], expected: string[]): string[] {
  return [
    ...actual
      .filter(name => !expected.includes(name))
      .map(name => `not allowed: ${name}`),
    ...expected
      .filter(name => !actual.includes(name))
      .map(name => `missing: ${name}`),
  ];
}

export const findPermissionDifferences: Rule = project =>
  findDifferences(listPermissions(project), ALLOWED_PERMISSIONS);

export const findExportedComponentDifferences: Rule = project =>
  findDifferences(
    listComponents(project)
      .filter(({ attributes }) => attributes['android:exported'] === 'true')
      .map(({ name }) => name),
    ALLOWED_EXPORTED_COMPONENTS,
  );
