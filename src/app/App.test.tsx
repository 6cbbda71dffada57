import { screen } from '@testing-library/react-native';
import { press, renderApp } from '../../test/renderApp';

test('a press on a tab selects it', async () => {
  await renderApp();

  await press('tab', 'Alarms');

  expect(screen.getByRole('tab', { name: 'Alarms' })).toBeSelected();
});
