import { screen } from '@testing-library/react-native';
import { pressControl, renderComponent } from '../../../test/support/render';
import { configSaved } from '../../store/configsSlice';
import { createWidgetConfig } from '../../widget/createWidgetConfig';
import { ChooseConfigSheet } from './ChooseConfigSheet';

const WIDGET_ID = 7;
const config = createWidgetConfig({ name: 'Everyday' });

async function renderSheet(options = {}) {
  const onClose = jest.fn();
  const context = await renderComponent(
    <ChooseConfigSheet widgetId={WIDGET_ID} onClose={onClose} />,
    { actions: [configSaved(config)], ...options },
  );
  return { ...context, onClose };
}

test('binds the widget to a stored config and closes', async () => {
  const { services, onClose } = await renderSheet();
  await pressControl('radio', 'Everyday');
  expect(services.widgets.bindings).toEqual([
    { widgetId: WIDGET_ID, configId: config.id },
  ]);
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('marks the config that the widget shows', async () => {
  await renderSheet({
    configure: ({ widgets }) => widgets.bindWidget(WIDGET_ID, config.id),
  });
  expect(screen.getByRole('radio', { name: 'Everyday' })).toBeChecked();
});

test('saves and binds a copy of a template', async () => {
  const { services, store } = await renderSheet({ actions: [] });
  await pressControl('radio', 'Travel kit');
  expect(store.getState().configs).toMatchObject([
    { name: 'Travel kit', id: services.widgets.bindings[0].configId },
  ]);
});

test('asks for notification access for a template with now playing', async () => {
  await renderSheet({ phone: { deniedPermissions: ['notificationListener'] } });
  await pressControl('radio', 'Music deck');
  expect(screen.getByText('Allow notification access')).toBeOnTheScreen();
});

test('stays open and reports a failed binding', async () => {
  const { services, onClose } = await renderSheet();
  services.widgets.bindWidget = () => Promise.reject(new Error('Unknown id'));
  await pressControl('radio', 'Everyday');
  expect(screen.getByText(/Couldn’t change this widget/)).toBeOnTheScreen();
  expect(onClose).not.toHaveBeenCalled();
});
