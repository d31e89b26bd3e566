import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const VIDEO_URI = 'content://media/external/video/media/7';

let rootDirectory, recorder, native, sound, fileSystem, openShareSheet;

/** File sizes stand for durations: one byte is one millisecond. */
function startProcess() {
  jest.resetModules();
  native = {
    startMicrophoneService: jest.fn(),
    stopMicrophoneService: jest.fn(),
    onStopRequest: jest.fn(() => ({ remove: jest.fn() })),
    getAvailableByteCount: jest.fn(async () => 1e10),
    measureAudioDuration: jest.fn(async file => fs.statSync(file).size),
    listScreenRecordings: jest.fn(async () => []),
    shareScreenRecording: jest.fn(),
    deleteScreenRecording: jest.fn(),
  };
  sound = {
    startRecorder: jest.fn(async file => fs.writeFileSync(file, 'audio')),
    stopRecorder: jest.fn(async () => ''),
    addRecordBackListener: jest.fn(),
    removeRecordBackListener: jest.fn(),
    startPlayer: jest.fn(),
    stopPlayer: jest.fn(),
    pausePlayer: jest.fn(),
    addPlayBackListener: jest.fn(),
    addPlaybackEndListener: jest.fn(),
    setSubscriptionDuration: jest.fn(),
  };
  fileSystem = {
    DocumentDirectoryPath: path.join(rootDirectory, 'files'),
    CachesDirectoryPath: path.join(rootDirectory, 'cache'),
    mkdir: directory => fs.promises.mkdir(directory, { recursive: true }),
    exists: async file => fs.existsSync(file),
    readDir: async directory =>
      fs.readdirSync(directory).map(name => {
        const filePath = path.join(directory, name);
        return { name, path: filePath, size: fs.statSync(filePath).size };
      }),
    moveFile: fs.promises.rename,
    copyFile: fs.promises.copyFile,
    unlink: fs.promises.unlink,
  };
  openShareSheet = jest.fn();
  fs.mkdirSync(fileSystem.CachesDirectoryPath, { recursive: true });
  jest.doMock('../../specs/NativePerchRecorder', () => native);
  jest.doMock('@dr.pogodin/react-native-fs', () => fileSystem);
  jest.doMock('react-native-share', () => ({ open: openShareSheet }));
  jest.doMock('react-native-nitro-sound', () => ({
    Sound: sound,
    OutputFormatAndroidType: { AAC_ADTS: 'adts' },
    AudioEncoderAndroidType: { AAC: 'aac' },
  }));
  recorder = require('./recorder').androidRecorder;
}

async function createRecording() {
  await recorder.startRecording();
  await recorder.stopRecording();
  return (await recorder.listRecordings())[0];
}

function emitProgress(currentPosition, currentMetering = -20) {
  sound.addRecordBackListener.mock.lastCall[0]({
    currentPosition,
    currentMetering,
  });
}

const listFileNames = directory =>
  fs.readdirSync(path.join(rootDirectory, directory));

beforeEach(() => {
  rootDirectory = fs.mkdtempSync(path.join(tmpdir(), 'perch-recorder-'));
  startProcess();
});
afterEach(() => fs.rmSync(rootDirectory, { recursive: true }));

test('records ADTS under the microphone service', async () => {
  await recorder.startRecording();
  expect(native.startMicrophoneService).toHaveBeenCalled();
  expect(sound.startRecorder.mock.lastCall[1].OutputFormatAndroid).toBe('adts');
});

test('reports elapsed time and level', async () => {
  await recorder.startRecording();
  emitProgress(1200, -18);
  expect(recorder.getProgress()).toEqual({ elapsedMs: 1200, levelDb: -18 });
});

test('ignores progress that arrives after the stop', async () => {
  await createRecording();
  emitProgress(1300);
  expect(recorder.getProgress()).toBeNull();
});

test('starts once for a double tap', async () => {
  await Promise.all([recorder.startRecording(), recorder.startRecording()]);
  expect(sound.startRecorder).toHaveBeenCalledTimes(1);
});

test('does not list or rename the file being written', async () => {
  const [, recordings] = await Promise.all([
    recorder.startRecording(),
    recorder.listRecordings(),
  ]);
  expect(recordings).toEqual([]);
  expect(fs.existsSync(sound.startRecorder.mock.lastCall[0])).toBe(true);
});

test('recovers a recording after process death', async () => {
  await recorder.startRecording();
  startProcess();
  expect(await recorder.listRecordings()).toMatchObject([
    { kind: 'voice', durationMs: 5 },
  ]);
});

test('measures each file once', async () => {
  const recording = await createRecording();
  expect(await recorder.listRecordings()).toEqual([recording]);
  expect(native.measureAudioDuration).toHaveBeenCalledTimes(1);
});

test('removes an empty file', async () => {
  sound.startRecorder.mockImplementation(async file =>
    fs.writeFileSync(file, ''),
  );
  expect(await createRecording()).toBeUndefined();
  expect(listFileNames('files/recordings')).toEqual([]);
});

test('keeps a file whose duration cannot be measured', async () => {
  native.measureAudioDuration.mockResolvedValue(0);
  const recording = await createRecording();
  expect(await recorder.listRecordings()).toEqual([recording]);
  expect(listFileNames('files/recordings')).toHaveLength(1);
});

test('keeps the audio when stopRecorder throws', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  sound.stopRecorder.mockRejectedValue(new Error('stop failed'));
  expect(await createRecording()).toMatchObject({ durationMs: 5 });
});

test('saves on a stop request from the notification', async () => {
  await recorder.startRecording();
  await native.onStopRequest.mock.lastCall[0]();
  expect(await recorder.listRecordings()).toHaveLength(1);
  expect(native.stopMicrophoneService).toHaveBeenCalled();
});

test('releases the service after a failed start, and can start again', async () => {
  sound.startRecorder.mockRejectedValueOnce(new Error('microphone busy'));
  await expect(recorder.startRecording()).rejects.toThrow('microphone busy');
  expect(native.stopMicrophoneService).toHaveBeenCalled();
  expect(await recorder.startRecording()).toBe('started');
});

test('refuses to start when storage is full', async () => {
  native.getAvailableByteCount.mockResolvedValue(1e6);
  expect(await recorder.startRecording()).toBe('storageFull');
  expect(sound.startRecorder).not.toHaveBeenCalled();
});

test('stops and saves before storage fills', async () => {
  native.getAvailableByteCount.mockResolvedValue(51e6);
  await recorder.startRecording();
  emitProgress(90_000);
  expect(await recorder.listRecordings()).toHaveLength(1);
});

test('shares a copy in the cache', async () => {
  await recorder.shareRecording(await createRecording());
  const [copyName] = listFileNames('cache');
  expect(openShareSheet).toHaveBeenCalledWith({
    url: `file://${rootDirectory}/cache/${copyName}`,
    type: 'audio/aac',
    failOnCancel: false,
  });
});

test('deletes a recording with its shared copy', async () => {
  const recording = await createRecording();
  await recorder.shareRecording(recording);
  await recorder.deleteRecording(recording);
  expect([
    ...listFileNames('cache'),
    ...listFileNames('files/recordings'),
  ]).toEqual([]);
});

test('shares and deletes a screen recording natively', async () => {
  native.listScreenRecordings.mockResolvedValue([
    { uri: VIDEO_URI, durationMs: 900, createdAtMs: 0, source: 'internal' },
  ]);
  const [recording] = await recorder.listRecordings();
  await recorder.shareRecording(recording);
  await recorder.deleteRecording(recording);
  expect(native.shareScreenRecording).toHaveBeenCalledWith(VIDEO_URI);
  expect(native.deleteScreenRecording).toHaveBeenCalledWith(VIDEO_URI);
});

test('plays a file and reports its position', async () => {
  const onProgress = jest.fn();
  await recorder.player.start('file:///a.aac', {
    onProgress,
    onEnd: jest.fn(),
  });
  sound.addPlayBackListener.mock.lastCall[0]({ currentPosition: 700 });
  expect(sound.startPlayer).toHaveBeenCalledWith('file:///a.aac');
  expect(onProgress).toHaveBeenCalledWith(700);
});

test('pauses only once the file has been prepared', async () => {
  const calls = [];
  sound.startPlayer.mockImplementation(async () => {
    await new Promise(setImmediate);
    calls.push('prepared');
  });
  sound.pausePlayer.mockImplementation(() => calls.push('paused'));
  await Promise.all([
    recorder.player.start('file:///a.aac', {}),
    recorder.player.pause(),
  ]);
  expect(calls).toEqual(['prepared', 'paused']);
});
