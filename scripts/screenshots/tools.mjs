const SAMPLE_RECORDINGS = [
  ['voice', 'mic', 42_000, 1],
  ['screen', 'internal', 95_000, 5],
  ['voice', 'mic', 3_725_000, 27],
  ['screen', 'mic', 18_000, 80],
  ['voice', 'mic', 251_000, 300],
  ['voice', 'mic', 7_000, 9000],
].map(([kind, source, durationMs, ageInHours], index) => ({
  id: `${index}`,
  fileUri: `file:///recordings/${index}`,
  createdAt: new Date(Date.now() - ageInHours * 3_613_000).toISOString(),
  kind,
  source,
  durationMs,
}));

async function pressButtons(page, ...names) {
  for (const name of names) {
    await page.getByRole('button', { name, exact: true }).first().click();
  }
}

/** `fakes` maps a service to the properties that change before the route opens. */
function createScene(name, route, { query, fakes = {}, prepare } = {}) {
  return {
    name,
    query,
    async prepare(page) {
      await page.evaluate(
        ([request, changes]) => {
          const { services } = window.perch;
          for (const [service, properties] of Object.entries(changes)) {
            Object.assign(services[service], properties);
          }
          services.searchWindow.launch(request);
        },
        [{ route }, fakes],
      );
      await page.getByRole('button', { name: 'Back', exact: true }).waitFor();
      await prepare?.(page);
    },
  };
}

function createCalculatorScene(name, expression, ...buttonNames) {
  return createScene(name, 'calculator', {
    async prepare(page) {
      await page.getByLabel('Expression').fill(expression);
      await pressButtons(page, ...buttonNames);
    },
  });
}

function createTimerScene(name, buttonNames, waitMs = 0, query = '') {
  return createScene(name, 'timer', {
    query,
    async prepare(page) {
      await pressButtons(page, ...buttonNames);
      await page.waitForTimeout(waitMs);
    },
  });
}

function createScanScene(name, text) {
  return createScene(name, 'qrScanner', {
    async prepare(page) {
      await page.getByRole('switch', { name: 'Torch' }).waitFor();
      await page.evaluate(
        code => window.perch.services.camera.showCode(code),
        text,
      );
      await page.getByRole('dialog').waitFor();
    },
  });
}

function createRecorderScene(name, buttonName, waitMs = 0, changes = {}) {
  return createScene(name, 'voiceRecorder', {
    fakes: { recorder: { recordings: SAMPLE_RECORDINGS, ...changes } },
    async prepare(page) {
      await pressButtons(page, buttonName);
      await page.waitForTimeout(waitMs);
    },
  });
}

export const scenes = [
  createCalculatorScene('calculator-empty', ''),
  createCalculatorScene('calculator-live', '1280×12+15%'),
  createCalculatorScene('calculator-answer', '(48+17)÷3', 'Equals'),
  createCalculatorScene('calculator-long', '123456789×987654321×1000÷7+(2'),
  createCalculatorScene('calculator-error', '(2+3)×4÷0'),
  createTimerScene('timer-preset', ['5 min']),
  createTimerScene('timer-denied', [], 0, 'deny=notifications'),
  createTimerScene('timer-running', ['9', 'Start'], 2000),
  createTimerScene(
    'timer-paused',
    ['9', '0', '00', 'Start', 'Pause'],
    0,
    'deny=exactAlarms',
  ),
  createTimerScene('timer-finished', ['1', 'Start'], 1300),
  createScene('scanner', 'qrScanner'),
  createScanScene('scanner-link', 'https://menu.example.com/lunch?table=12'),
  createScanScene(
    'scanner-deceptive',
    'http://bank.example@pаy.example.net/login',
  ),
  createScanScene('scanner-text', 'Locker 214\nCollect before Friday'),
  createScene('scanner-denied', 'qrScanner', { query: 'deny=camera' }),
  createScene('scanner-missing', 'qrScanner', {
    fakes: { camera: { status: 'missing' } },
  }),
  createScene('scanner-busy', 'qrScanner', {
    fakes: { camera: { status: 'busy' } },
  }),
  createScene('scanner-failed', 'qrScanner', {
    fakes: { camera: { status: 'failed' } },
  }),
  createScene('recorder-empty', 'voiceRecorder'),
  createScene('recorder-denied', 'voiceRecorder', { query: 'deny=microphone' }),
  createRecorderScene('recorder-recording', 'Record', 3200),
  createRecorderScene('recorder-playing', /^Play /, 2000),
  createRecorderScene('recorder-delete', /^Delete /),
  createRecorderScene('recorder-full', 'Record', 0, { isStorageFull: true }),
];
