import { MANIFEST_PATH, readAndroidProject } from './rules/androidProject';
import {
  describeRule,
  createProjectWithComponent,
  createProjectWithKotlin,
  createProjectWithLibraryManifest,
} from './rules/describeRule';
import {
  findComponentsWithoutClass,
  findDuplicateAuthorities,
  findExportedComponentDifferences,
  findFiltersWithoutExportedAttribute,
  findMissingForegroundPermissions,
  findPermissionDifferences,
  findUndeclaredComponentClasses,
  findUndeclaredKotlinPermissions,
} from './rules/manifestRules';
import { listElements, parseXml } from './rules/xml';

describeRule(
  'every declared component has a class',
  findComponentsWithoutClass,
  {
    'an absent class': [
      createProjectWithComponent('<service android:name=".Absent" />'),
      'Absent',
    ],
    'an activity declared as a service': [
      createProjectWithComponent('<service android:name=".MainActivity" />'),
      'service app.perch.MainActivity',
    ],
  },
);

describeRule(
  'every component class is declared',
  findUndeclaredComponentClasses,
  {
    'a receiver': [
      createProjectWithKotlin('class Seeded : BroadcastReceiver()'),
      'Seeded',
    ],
    'an indirect subclass': [
      createProjectWithKotlin(
        'abstract class Base : Service()\n\nclass Seeded : Base()',
      ),
      'Seeded',
    ],
  },
);

describeRule(
  'a component with an intent filter sets android:exported',
  findFiltersWithoutExportedAttribute,
  {
    'a receiver': [
      createProjectWithComponent(
        '<receiver android:name=".Seeded"><intent-filter /></receiver>',
      ),
      'Seeded',
    ],
  },
);

describeRule('provider authorities are unique', findDuplicateAuthorities, {
  "the web view's authority": [
    createProjectWithLibraryManifest(
      '<provider android:name=".Files" android:authorities="${applicationId}.fileprovider" />',
    ),
    'fileprovider',
  ],
});

describeRule(
  'every foreground service type has its permission',
  findMissingForegroundPermissions,
  {
    dataSync: [
      createProjectWithComponent(
        '<service android:name=".Seeded" android:foregroundServiceType="microphone|dataSync" />',
      ),
      'FOREGROUND_SERVICE_DATA_SYNC',
    ],
  },
);

describeRule(
  'every permission that Kotlin names is declared',
  findUndeclaredKotlinPermissions,
  {
    CALL_PHONE: [
      createProjectWithKotlin('val name = Manifest.permission.CALL_PHONE'),
      'CALL_PHONE',
    ],
  },
);

describeRule(
  'the merged permissions equal the allow-list',
  findPermissionDifferences,
  {
    "a library's permission": [
      createProjectWithLibraryManifest(
        '<uses-permission android:name="android.permission.READ_SMS" />',
      ),
      'not allowed: READ_SMS',
    ],
  },
);

describeRule(
  'the exported components equal the allow-list',
  findExportedComponentDifferences,
  {
    "the app's receiver": [
      createProjectWithComponent(
        '<receiver android:name=".Seeded" android:exported="true" />',
      ),
      'not allowed: app.perch.Seeded',
    ],
    "a library's service": [
      createProjectWithLibraryManifest(
        '<service android:name=".Seeded" android:exported="true" />',
      ),
      'not allowed: com.library.Seeded',
    ],
  },
);

test("removes the service through which ML Kit's metrics find their uploader", () => {
  const manifest = parseXml(readAndroidProject().files[MANIFEST_PATH]);

  expect(
    listElements(manifest).map(element => element.attributes),
  ).toContainEqual(
    expect.objectContaining({
      'android:name':
        'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery',
      'tools:node': 'remove',
    }),
  );
});
