import { spawnSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';

const DRAWABLE_DIRECTORY = 'android/app/src/main/res/drawable';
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
