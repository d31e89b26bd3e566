import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import { BottomFade } from './BottomFade';

test('masks its content with a gradient that ends transparent at the bottom', () => {
  render(
    <BottomFade fadeHeight={120}>
      <Text>Content</Text>
    </BottomFade>,
  );

  expect(screen.getByText('Content')).toBeOnTheScreen();
  expect(screen.UNSAFE_getByType(LinearGradient).props).toMatchObject({
    useAngle: true,
    angle: 180,
    colors: ['#000000', '#00000000'],
    style: { height: 120 },
  });
});
