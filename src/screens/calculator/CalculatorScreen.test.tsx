import { fireEvent, screen } from '@testing-library/react-native';
import { pressButtons } from '../../../test/support/pressButtons';
import { renderComponent } from '../../../test/support/render';
import { CalculatorScreen } from './CalculatorScreen';

const renderCalculator = () =>
  renderComponent(<CalculatorScreen onClose={jest.fn()} />);
const getField = () => screen.getByLabelText('Expression');

test('shows the result while typing', async () => {
  await renderCalculator();
  await pressButtons('9', '0', '0', 'Multiply', '4');
  expect(screen.getByText('3,600')).toBeOnTheScreen();
});

test('opens no system keyboard', async () => {
  await renderCalculator();
  expect(getField()).toHaveProp('showSoftInputOnFocus', false);
});

test('Equals moves the result into the field under its question', async () => {
  await renderCalculator();
  await pressButtons('6', 'Multiply', '7', 'Equals');
  expect(getField()).toHaveDisplayValue('42');
  expect(screen.getByText('6 × 7 =')).toBeOnTheScreen();
});

test('copies the result without grouping', async () => {
  const { services } = await renderCalculator();
  fireEvent.changeText(getField(), '1200 x 1,5');
  await pressButtons('Copy result');
  expect(services.device.clipboardText).toBe('1800');
});

test('names the cause for an ambiguous pasted number', async () => {
  await renderCalculator();
  fireEvent.changeText(getField(), '1,000+1');
  expect(screen.getByText('Write numbers like 1000 or 1.5')).toBeOnTheScreen();
});
