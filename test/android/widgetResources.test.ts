import { spawnSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { NOMINAL_SIZES } from '../../src/widget/breakpoints';
import { parseXml } from './rules/xml';

const RESOURCE_DIRECTORY = 'android/app/src/main/res';
const DRAWABLE_DIRECTORY = `${RESOURCE_DIRECTORY}/drawable`;
const ARGUMENT_COUNTS = {
  a: 7,
  c: 6,
  h: 1,
  l: 2,
  m: 2,
  q: 4,
  s: 4,
  t: 2,
  v: 1,
  z: 0,
};

function readRootAttributes(resourceName) {
  const xml = readFileSync(`${RESOURCE_DIRECTORY}/${resourceName}.xml`, 'utf8');
  return parseXml(xml).attributes;
}

/** Inverts `70 * cellCount - 30`, the size formula that launchers use below API 31. */
function countCells(dimension) {
  return Math.ceil((parseInt(dimension, 10) + 30) / 70);
}

test('the generated resources are current', () => {
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    ['scripts/generateAndroidResources.mjs', '--check'],
    { encoding: 'utf8' },
  );

  expect({ status, output: stdout + stderr }).toEqual({
    status: 0,
    output: '',
  });
});

test('each path command has exactly its arguments, separated by spaces', () => {
  const commands = readdirSync(DRAWABLE_DIRECTORY)
    .filter(fileName => /^(lucide|widget)_/.test(fileName))
    .flatMap(fileName => [
      ...readFileSync(`${DRAWABLE_DIRECTORY}/${fileName}`, 'utf8').matchAll(
        /pathData="(.+?)"/g,
      ),
    ])
    .flatMap(([, pathData]) => pathData.split(/ (?=[a-z])/i));
  const invalidCommands = commands.filter(command => {
    const numbers = command.slice(1).split(' ').filter(Boolean);
    return (
      numbers.length !== ARGUMENT_COUNTS[command[0].toLowerCase()] ||
      !numbers.every(text => /^-?\d+(\.\d+)?$/.test(text))
    );
  });

  expect(commands.length).toBeGreaterThan(0);
  expect(invalidCommands).toEqual([]);
});

describe.each(Object.keys(NOMINAL_SIZES))('the %s provider', size => {
  const provider = readRootAttributes(`xml/widget_info_${size}`);

  test('has the same cell count on every API level', () => {
    expect([
      `${countCells(provider['android:minWidth'])}x${countCells(provider['android:minHeight'])}`,
      `${provider['android:targetCellWidth']}x${provider['android:targetCellHeight']}`,
    ]).toEqual([size, size]);
  });

  test('can be resized to a height of one cell', () => {
    expect(countCells(provider['android:minResizeHeight'])).toBe(1);
  });
});

// A host can read these two attributes with its own resources, where Perch's styles do not resolve.
test.each(['widget_root', 'widget_picker_one_row', 'widget_picker_two_rows'])(
  'the root view of %s has a literal size',
  layoutName => {
    expect(readRootAttributes(`layout/${layoutName}`)).toMatchObject({
      'android:layout_width': 'match_parent',
      'android:layout_height': 'match_parent',
    });
  },
);
