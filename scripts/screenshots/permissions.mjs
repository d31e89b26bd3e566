function createScene(name, permission, switches = '', prepare = () => {}) {
  return {
    name,
    query: `deny=${permission}&${switches}`,
    async prepare(page) {
      await page.evaluate(
        id =>
          window.perch.services.searchWindow.launch({
            route: 'permission',
            permission: id,
          }),
        permission,
      );
      await page.getByRole('dialog').waitFor();
      await prepare(page);
    },
  };
}

export const scenes = [
  createScene('accessibility', 'accessibility'),
  createScene('restricted', 'notificationListener', 'sideloaded'),
  createScene('contacts', 'contacts'),
  createScene('blocked', 'microphone', '', async page => {
    await page.evaluate(() => {
      window.perch.services.phone.permissionAnswer = 'blocked';
    });
    await page.getByRole('button', { name: 'Allow' }).click();
  }),
];
