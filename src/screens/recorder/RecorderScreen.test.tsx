import { act, fireEvent, screen } from '@testing-library/react-native';
import { pressButtons } from '../../../test/support/pressButtons';
import { advanceTime, renderSearchApp } from '../../../test/support/render';

const VOICE = {
  id: 'voice',
  kind: 'voice',
  source: 'mic',
  fileUri: 'file:///recordings/voice.aac',
  durationMs: 42_000,
  createdAt: '2024-03-04T12:00:00.000Z',
};
const VIDEO = {
  id: 'video',
  kind: 'screen',
  source: 'internal',
  fileUri: 'content://media/external/video/media/7',
  durationMs: 3_725_000,
  createdAt: '2024-03-09T12:00:00.000Z',
};

async function renderRecorder(recordings = [], options = {}) {
  const { services } = await renderSearchApp({
    request: { route: 'voiceRecorder' },
    configure: ({ recorder }) => Object.assign(recorder, { recordings }),
    ...options,
  });
  return services;
}

async function launchRoute(searchWindow, route) {
  await act(async () => searchWindow.launch({ route }));
  await advanceTime();
}

test('shows the elapsed time, then lists the recording', async () => {
  await renderRecorder();
  await pressButtons('Record');
  await advanceTime(3000);
  expect(screen.getByText('00:03')).toBeOnTheScreen();
  await pressButtons('Stop and save');
  expect(screen.getByText('00:03 · Voice')).toBeOnTheScreen();
});

test('keeps recording after the screen is replaced', async () => {
  const { searchWindow } = await renderRecorder();
  await pressButtons('Record');
  await launchRoute(searchWindow, 'calculator');
  await advanceTime(5000);
  await launchRoute(searchWindow, 'voiceRecorder');
  expect(screen.getByText('00:05')).toBeOnTheScreen();
});

test('keeps recording but renders no progress while the window is paused', async () => {
  const { searchWindow } = await renderRecorder();
  await pressButtons('Record');
  await act(async () => searchWindow.setResumed(false));
  await advanceTime(5000);
  expect(screen.getByText('00:00')).toBeOnTheScreen();
  await act(async () => searchWindow.setResumed(true));
  expect(screen.getByText('00:05')).toBeOnTheScreen();
});

test('lists a recording that the notification stopped', async () => {
  const { recorder } = await renderRecorder();
  await pressButtons('Record');
  await act(() => recorder.stopRecording());
  expect(screen.getByText(/· Voice/)).toBeOnTheScreen();
});

test('asks for the microphone instead of recording', async () => {
  const { recorder } = await renderRecorder([], {
    phone: { deniedPermissions: ['microphone'] },
  });
  await pressButtons('Record');
  expect(screen.getByText('Allow the microphone')).toBeOnTheScreen();
  expect(recorder.getProgress()).toBeNull();
});

test('explains full storage', async () => {
  const { recorder } = await renderRecorder();
  recorder.isStorageFull = true;
  await pressButtons('Record');
  expect(screen.getByText(/Storage is almost full/)).toBeOnTheScreen();
});

test('lists voice and screen recordings, newest first', async () => {
  await renderRecorder([VOICE, VIDEO]);
  expect(screen.getAllByText(/ · /).map(({ props }) => props.children)).toEqual(
    ['1:02:05 · Screen, app audio', '00:42 · Voice'],
  );
});

test('shows playback progress until paused', async () => {
  await renderRecorder([VOICE]);
  await pressButtons(/^Play/);
  await advanceTime(2000);
  await pressButtons(/^Pause/);
  await advanceTime(2000);
  expect(screen.getByText('00:02')).toBeOnTheScreen();
});

test('seeks, and resets at the end', async () => {
  await renderRecorder([VOICE]);
  await pressButtons(/^Play/);
  fireEvent(
    screen.getByLabelText('Playback position'),
    'slidingComplete',
    41_000,
  );
  await advanceTime(1000);
  expect(screen.queryByLabelText('Playback position')).toBeNull();
});

test.each([
  ['the window pauses', window => act(async () => window.setResumed(false))],
  ['the screen is replaced', window => launchRoute(window, 'calculator')],
  ['recording starts', () => pressButtons('Record')],
])('silences playback when %s', async (_name, interruptPlayback) => {
  const { recorder, searchWindow } = await renderRecorder([VOICE]);
  await pressButtons(/^Play/);
  await interruptPlayback(searchWindow);
  expect(recorder.player.isPlaying()).toBe(false);
});

test('opens a screen recording in the video player', async () => {
  const { phone } = await renderRecorder([VIDEO]);
  await pressButtons(/^Play/);
  expect(phone.openedTargets).toEqual([
    { kind: 'video', value: VIDEO.fileUri },
  ]);
});

test('shares a recording', async () => {
  const { phone } = await renderRecorder([VOICE]);
  await pressButtons(/^Share/);
  expect(phone.openedTargets).toEqual([
    { kind: 'share', value: VOICE.fileUri },
  ]);
});

test('deletes only after confirmation', async () => {
  const { recorder } = await renderRecorder([VOICE]);
  await pressButtons(/^Delete /, 'Cancel');
  expect(recorder.recordings).toEqual([VOICE]);
  await pressButtons(/^Delete /, 'Delete');
  expect(screen.getByText('No recordings yet')).toBeOnTheScreen();
});

test.each([
  ['startRecording', ['Record'], /Couldn’t record/],
  ['shareRecording', [/^Share/], /Couldn’t share/],
  ['deleteRecording', [/^Delete /, 'Delete'], /Couldn’t delete/],
  ['start', [/^Play/], /Couldn’t play/],
])('reports a failure of %s', async (method, buttonNames, expected) => {
  const { recorder } = await renderRecorder([VOICE]);
  jest
    .spyOn(method in recorder ? recorder : recorder.player, method)
    .mockRejectedValue(new Error(`${method} failed`));
  await pressButtons(...buttonNames);
  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('retries a failed listing', async () => {
  await renderRecorder([], {
    configure: ({ recorder }) =>
      jest
        .spyOn(recorder, 'listRecordings')
        .mockRejectedValueOnce(new Error('read failed')),
  });
  await pressButtons('Try again');
  expect(screen.getByText('No recordings yet')).toBeOnTheScreen();
});
