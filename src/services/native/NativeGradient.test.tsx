import { render, screen } from '@testing-library/react-native';
import { NativeGradient } from './NativeGradient';

test.each([
  ['down', { x: 0, y: 1 }],
  ['right', { x: 1, y: 0 }],
])('runs %s from the top left corner', (direction, expectedEnd) => {
  render(
    <NativeGradient
      startColor="#201A0B"
      endColor="#050505"
      direction={direction}
      style={undefined}
    />,
  );

  expect(screen.toJSON().props).toMatchObject({
    startPoint: { x: 0, y: 0 },
    endPoint: expectedEnd,
  });
});
