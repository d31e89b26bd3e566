import {
  describeRule,
  createProjectWithFile,
  createProjectWithKotlin,
  createProjectWithValues,
} from './rules/describeRule';
import {
  findDuplicateResources,
  findInvalidFileNames,
  findMalformedXml,
  findMissingResources,
  findUnescapedApostrophes,
  findUnsupportedWidgetViews,
  findValuesWithoutDefault,
} from './rules/resourceRules';

const withLayout = xml => createProjectWithFile('res/layout/seeded.xml', xml);

describeRule('XML is well-formed', findMalformedXml, {
  'an unclosed tag': [
    createProjectWithValues('<string name="a">'),
    'seeded.xml',
  ],
  'a bare ampersand': [
    createProjectWithValues('<string name="a">A & B</string>'),
    '&',
  ],
  'a double hyphen in a comment': [
    createProjectWithValues('<!-- a -- b -->'),
    'comment',
  ],
  'an unbound prefix': [withLayout('<TextView tools:text="a" />'), 'tools'],
});

describeRule('resource file names are valid', findInvalidFileNames, {
  'a hyphen': [
    createProjectWithFile('res/drawable/skip-next.xml', '<vector />'),
    'skip-next',
  ],
});

describeRule('every referenced resource exists', findMissingResources, {
  'a string in Kotlin': [
    createProjectWithKotlin('val id = R.string.absent'),
    'string/absent',
  ],
  'the wrong type': [
    createProjectWithKotlin('val id = R.id.app_name'),
    'id/app_name',
  ],
  'a drawable in an attribute': [
    withLayout('<ImageView android:src="@drawable/absent" />'),
    'drawable/absent',
  ],
  'a colour in a value': [
    createProjectWithValues('<color name="a">@color/absent</color>'),
    'color/absent',
  ],
  'an implicit parent style': [
    createProjectWithValues('<style name="Absent.Child" />'),
    'style/Absent',
  ],
});

describeRule('resource names are unique', findDuplicateResources, {
  'a string declared in two files': [
    createProjectWithValues('<string name="app_name">Other</string>'),
    'string/app_name',
  ],
});

describeRule('every qualified value has a default', findValuesWithoutDefault, {
  'a colour for API 31 only': [
    createProjectWithValues('<color name="seeded">#000</color>', 'values-v31'),
    'color/seeded',
  ],
});

describeRule('apostrophes are escaped', findUnescapedApostrophes, {
  'a string': [
    createProjectWithValues(`<string name="a">Can't</string>`),
    "Can't",
  ],
  'a plural': [
    createProjectWithValues(
      `<plurals name="a"><item quantity="one">It's</item></plurals>`,
    ),
    "It's",
  ],
});

describeRule(
  'RemoteViews can inflate every layout',
  findUnsupportedWidgetViews,
  {
    'a Space': [withLayout('<FrameLayout><Space /></FrameLayout>'), 'Space'],
    'an AppCompat attribute': [
      withLayout('<ImageView app:tint="#000" />'),
      'app:tint',
    ],
    "an attribute of the app's theme": [
      withLayout('<TextView android:textColor="?attr/colorPrimary" />'),
      'android:textColor',
    ],
  },
);
