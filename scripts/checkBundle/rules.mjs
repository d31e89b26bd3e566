const DEVELOPMENT_MODULE = /^(bench|dev|scripts|test)\/|^src\/.*\.test\.tsx?$/;
const SEARCH_FIELD_VIEW_NAME = 'AndroidTextInput';

const CODE_THAT_SEARCH_MUST_NOT_EVALUATE = {
  navigator:
    /@react-navigation\/|react-native-screens\/|^src\/(navigation\/|App\.tsx)/,
  camera:
    /react-native-(vision-camera|nitro-)|QrCamera\.tsx|^src\/screens\/scanner\//,
  'web view':
    /react-native-webview\/|PrivateWebView\.tsx|^src\/screens\/browser\//,
  sound: /react-native-nitro-sound\/|^src\/screens\/recorder\//,
  editor:
    /@react-native-community\/slider\/|^src\/screens\/(editor|picker|templates)\//,
  // One import that Paper's Babel plugin cannot map loads all its components.
  'unused Paper': /react-native-paper\/lib\/module\/index\.js/,
};

export function findDevelopmentModules(modules) {
  return modules
    .map(({ path }) => path)
    .filter(path => DEVELOPMENT_MODULE.test(path));
}

/** Takes the result of `openSearch`. */
export function findSearchProblems({ errors, evaluatedModules, viewNames }) {
  const forbiddenModules = Object.entries(
    CODE_THAT_SEARCH_MUST_NOT_EVALUATE,
  ).flatMap(([category, pattern]) =>
    evaluatedModules
      .filter(({ path }) => pattern.test(path))
      .map(({ path }) => `${category} code was evaluated: ${path}`),
  );
  const renderProblems = viewNames.includes(SEARCH_FIELD_VIEW_NAME)
    ? []
    : [
        `The ${viewNames.length} rendered views include no ${SEARCH_FIELD_VIEW_NAME}.`,
      ];
  return [...errors, ...renderProblems, ...forbiddenModules];
}
