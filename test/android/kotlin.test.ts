import {
  describeRule,
  createProjectWithKotlin,
  createProjectWithSpec,
} from './rules/describeRule';
import {
  findPendingIntentsWithoutMutability,
  findUnregisteredModules,
} from './rules/kotlinRules';

const seededSpec = createProjectWithSpec(
  "TurboModuleRegistry.getEnforcing<Spec>('PerchSeeded')",
);
const seededModule = createProjectWithKotlin(
  'class SeededModule : NativePerchSeededSpec(context)',
);

describeRule(
  'every PendingIntent has a mutability flag',
  findPendingIntentsWithoutMutability,
  {
    'no flags': [
      createProjectWithKotlin(
        'val intent = PendingIntent.getActivity(context, 0, Intent(), 0)',
      ),
      'Seeded.kt',
    ],
    'a constant without the flag': [
      createProjectWithKotlin(
        `const val FLAGS = PendingIntent.FLAG_UPDATE_CURRENT
      const val UNUSED = PendingIntent.FLAG_IMMUTABLE
      val intent = PendingIntent.getBroadcast(context, 0, Intent(), FLAGS)`,
      ),
      'Seeded.kt',
    ],
  },
);

describeRule(
  'every specification has a registered module',
  findUnregisteredModules,
  {
    'a specification without a class': [seededSpec, 'PerchSeeded'],
    'a class that PerchPackage omits': [
      { ...seededModule, specs: seededSpec.specs },
      'PerchSeeded',
    ],
  },
);
