function createScene(name, { switches = '', browser = {}, linkName } = {}) {
  return {
    name,
    query: `start=privateSearch&${switches}`,
    async prepare(page) {
      await page.evaluate(
        fields => Object.assign(window.perch.services.privateBrowsing, fields),
        browser,
      );
      await page.getByPlaceholder('Search privately').fill('gift ideas');
      await page.keyboard.press('Enter');
      await page.getByRole('button', { name: 'Reload' }).waitFor();
      if (linkName) {
        await page.getByRole('link', { name: linkName }).click();
      }
    },
  };
}

export const scenes = [
  createScene('loading', { browser: { finalProgress: 0.6 } }),
  createScene('unencrypted', { linkName: 'What worked' }),
  createScene('app-link', { linkName: 'shop app' }),
  createScene('offline', { switches: 'offline' }),
  createScene('insecure', { browser: { failureKind: 'insecure' } }),
];
