import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { createRuntime } from './src/runtime';
import { createAndroidServices } from './src/services/android/createAndroidServices';

const runtime = createRuntime(createAndroidServices());

/** `loadRoot` runs when the activity starts, so opening one root never evaluates the other. */
function registerRoot(componentName, loadRoot) {
  AppRegistry.registerComponent(componentName, () => {
    const Root = loadRoot();
    return () => createElement(Root, { runtime });
  });
}

registerRoot('Perch', () => require('./src/App').App);
registerRoot('PerchSearch', () => require('./src/SearchApp').SearchApp);
