import { XMLValidator } from 'fast-xml-parser';
import {
  findDuplicates,
  listFiles,
  listKotlinFiles,
  type AndroidProject,
  type Rule,
} from './androidProject';
import { listElements, parseXml, type XmlElement } from './xml';

// Resources that AppCompat contributes to the app's namespace.
const LIBRARY_RESOURCE = /^\w+\/(abc_|(Theme|Widget)_AppCompat)/;

// The views that RemoteViews inflates on API 24.
const REMOTE_VIEW_TAGS = `FrameLayout LinearLayout RelativeLayout GridLayout
  AdapterViewFlipper GridView ListView StackView ViewFlipper ViewStub
  AnalogClock Button Chronometer ImageButton ImageView ProgressBar TextClock
  TextView include merge`.split(/\s+/);

interface Resource {
  directory: string;
  /** `type/name`, with the name as it appears in the R class. */
  key: string;
}

function createKey(type: string, name: string): string {
  return `${type.replace(/^\w+-array$/, 'array')}/${name.replaceAll('.', '_')}`;
}

/** `[path, element]` of every element of the matching XML files. */
function listXmlElements(
  project: AndroidProject,
  pathPattern: RegExp,
): [string, XmlElement][] {
  return listFiles(project, pathPattern).flatMap(([filePath, text]) =>
    listElements(parseXml(text)).map(element => [filePath, element]),
  );
}

function listResources(project: AndroidProject): Resource[] {
  return listFiles(project, /^res\//).flatMap(([filePath, text]) => {
    const [, directory, fileName] = filePath.split('/');
    const [type] = directory.split('-');
    const keys =
      type === 'values'
        ? parseXml(text).children.map(({ tag, attributes }) =>
            createKey(attributes.type ?? tag, attributes.name),
          )
        : [createKey(type, fileName.split('.')[0])];
    return keys.map(key => ({ directory, key }));
  });
}

function listXmlReferences(element: XmlElement): string[] {
  const { attributes, tag, text } = element;
  const references = [...Object.values(attributes), text].flatMap(value => {
    const match = value.match(/^@(\w+)\/([\w.]+)$/);
    return match ? [createKey(match[1], match[2])] : [];
  });
  // A style without a `parent` attribute extends the style before its last dot.
  const parent = attributes.parent ?? attributes.name?.replace(/\.?[^.]*$/, '');
  return tag === 'style' && /^[\w.]+$/.test(parent)
    ? [...references, createKey('style', parent)]
    : references;
}

export const findMalformedXml: Rule = project =>
  listFiles(project, /\.xml$/).flatMap(([filePath, text]) => {
    const result = XMLValidator.validate(text);
    if (result !== true) {
      return [`${filePath}:${result.err.line}: ${result.err.msg}`];
    }
    // The validator checks neither comments nor namespace prefixes.
    const comments = Array.from(text.matchAll(/<!--([^]*?)-->/g));
    const unboundPrefixes = listElements(parseXml(text))
      .flatMap(({ attributes }) => Object.keys(attributes))
      .flatMap(name => name.match(/^(?!xml)\w+(?=:)/) ?? [])
      .filter(prefix => !text.includes(`xmlns:${prefix}=`));
    return [
      ...comments
        .filter(([, body]) => body.includes('--'))
        .map(() => `${filePath}: "--" inside a comment`),
      ...unboundPrefixes.map(prefix => `${filePath}: unbound prefix ${prefix}`),
    ];
  });

export const findInvalidFileNames: Rule = project =>
  listFiles(project, /^res\/(?!values)/)
    .map(([filePath]) => filePath)
    .filter(
      filePath => !/^res\/[\w+-]+\/[a-z][a-z\d_]*\.[\w.]+$/.test(filePath),
    );

export const findMissingResources: Rule = project => {
  const elements = listXmlElements(project, /\.xml$/);
  const declaredKeys = new Set([
    ...listResources(project).map(({ key }) => key),
    ...elements
      .flatMap(([, { attributes }]) => Object.values(attributes))
      .flatMap(value => value.match(/(?<=^@\+)id\/\w+/) ?? []),
  ]);
  const references = [
    ...elements.flatMap(([filePath, element]) =>
      listXmlReferences(element).map(key => [filePath, key]),
    ),
    ...listKotlinFiles(project).flatMap(([filePath, code]) =>
      Array.from(code.matchAll(/(?<![\w.])R\.(\w+)\s*\.(\w+)/g), match => [
        filePath,
        createKey(match[1], match[2]),
      ]),
    ),
  ];
  return references
    .filter(([, key]) => !declaredKeys.has(key) && !LIBRARY_RESOURCE.test(key))
    .map(([filePath, key]) => `${filePath}: ${key}`);
};

export const findDuplicateResources: Rule = project =>
  findDuplicates(
    listResources(project).map(({ directory, key }) => `${directory}: ${key}`),
  );

/** Such a value crashes on other configurations and fails the release lint. */
export const findValuesWithoutDefault: Rule = project => {
  const resources = listResources(project);
  const defaultKeys = resources
    .filter(({ directory }) => !directory.includes('-'))
    .map(({ key }) => key);
  return resources
    .filter(({ directory }) => directory.startsWith('values-'))
    .filter(({ key }) => !defaultKeys.includes(key))
    .map(({ directory, key }) => `${directory}: ${key}`);
};

export const findUnescapedApostrophes: Rule = project =>
  listXmlElements(project, /^res\/values/)
    .filter(([, { text }]) => text.replace(/\\.|"[^"]*"/g, '').includes("'"))
    .map(([filePath, { text }]) => `${filePath}: ${text}`);

/** Every layout is a widget layout, since React Native draws the screens. */
export const findUnsupportedWidgetViews: Rule = project =>
  listXmlElements(project, /^res\/layout/).flatMap(([filePath, element]) => {
    // The launcher inflates the layout without AppCompat or the app's theme.
    const appAttributes = Object.entries(element.attributes)
      .filter(
        ([name, value]) => /^app:/.test(name) || /^\?(?!android:)/.test(value),
      )
      .map(([name]) => name);
    const tags = REMOTE_VIEW_TAGS.includes(element.tag) ? [] : [element.tag];
    return [...tags, ...appAttributes].map(name => `${filePath}: ${name}`);
  });
