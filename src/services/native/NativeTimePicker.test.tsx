import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { Provider } from 'react-redux';
import { createTestDevice } from '../../../test/createTestDevice';
import { ThemeProvider } from '../../app/ThemeProvider';
import { ServicesContext } from '../../hooks/useServices';
import { NativeTimePicker } from './NativeTimePicker';

const SEVEN_THIRTY_MS = Date.parse('2000-01-01T07:30:00Z');
const PICKED_MS = Date.parse('2000-01-01T23:05:00Z');
const onChange = jest.fn();

function renderPicker(platform, use24h = true) {
  jest.replaceProperty(Platform, 'OS', platform);
  const { services, store } = createTestDevice();
  render(
    <ServicesContext value={services}>
      <Provider store={store}>
        <ThemeProvider>
          <NativeTimePicker
            label="Digest time"
            value="07:30"
            locale="en-GB"
            use24h={use24h}
            scheme="dark"
            onChange={onChange}
          />
        </ThemeProvider>
      </Provider>
    </ServicesContext>,
  );
}

beforeEach(() => jest.clearAllMocks());

describe('on iOS', () => {
  const getWheel = () => screen.getByLabelText('Digest time');

  test('shows the wall time in UTC', () => {
    renderPicker('ios');

    expect(getWheel().props).toMatchObject({
      date: SEVEN_THIRTY_MS,
      timeZoneName: 'UTC',
    });
  });

  test("follows the app's hour format", () => {
    renderPicker('ios', false);

    expect(getWheel().props.locale).toBe('en-GB@hours=h12');
  });

  test('reports the picked wall time', () => {
    renderPicker('ios');

    fireEvent(getWheel(), 'change', { nativeEvent: { timestamp: PICKED_MS } });

    expect(onChange.mock.calls).toEqual([['23:05']]);
  });
});

describe('on Android', () => {
  function openDialog() {
    const open = jest.spyOn(DateTimePickerAndroid, 'open').mockReturnValue();
    renderPicker('android');
    fireEvent.press(screen.getByRole('button', { name: '07:30' }));
    return open.mock.calls[0][0];
  }

  test('opens a dialog at the wall time in UTC', () => {
    expect(openDialog()).toMatchObject({
      value: new Date(SEVEN_THIRTY_MS),
      timeZoneName: 'UTC',
      is24Hour: true,
    });
  });

  test('reports the picked wall time', () => {
    openDialog().onValueChange({}, new Date(PICKED_MS));

    expect(onChange.mock.calls).toEqual([['23:05']]);
  });
});
