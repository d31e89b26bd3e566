import { act } from '@testing-library/react-native';
import { renderSearchApp } from '../../../test/support/render';
import { settingsChanged } from '../../store/settingsSlice';

function renderDarkSearch() {
  return renderSearchApp({ actions: [settingsChanged({ appTheme: 'dark' })] });
}

test("the navigation bar takes the app's theme, not the system's", async () => {
  const { services } = await renderDarkSearch();

  expect(services.device.isNavigationBarDark).toBe(true);
});

test('the navigation bar follows a change of theme', async () => {
  const { services, store } = await renderDarkSearch();

  act(() => {
    store.dispatch(settingsChanged({ appTheme: 'light' }));
  });

  expect(services.device.isNavigationBarDark).toBe(false);
});

test('the theme is applied again when the activity resumes', async () => {
  const { services } = await renderDarkSearch();
  services.device.isNavigationBarDark = false;

  await act(async () => services.phone.foregroundChanges.emit(true));

  expect(services.device.isNavigationBarDark).toBe(true);
});
