import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DeviceDateTimePicker } from './dateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const SELECTED_VALUE = new Date(2027, 0, 14, 15, 30);
const onChange = jest.fn();
const onDismiss = jest.fn();

function buildPicker(props = {}) {
  return (
    <DeviceDateTimePicker
      mode="time"
      label="Start"
      value={new Date(2027, 0, 14, 10, 0)}
      language="en"
      onChange={onChange}
      onDismiss={onDismiss}
      {...props}
    />
  );
}

function getNativeOptions() {
  const nativePicker = Platform.OS === 'android' ? DateTimePickerAndroid.open : NativePicker;
  return nativePicker.mock.lastCall[0];
}

describe('DeviceDateTimePicker', () => {
  it('reports the selected value', () => {
    render(buildPicker());

    getNativeOptions().onValueChange({}, SELECTED_VALUE);

    expect(onChange).toHaveBeenCalledWith(SELECTED_VALUE);
  });

  it('uses the 24-hour clock in English', () => {
    render(buildPicker());

    expect(getNativeOptions()).toMatchObject(
      Platform.select({ android: { is24Hour: true }, ios: { locale: 'en_GB' } }),
    );
  });

  if (Platform.OS === 'android') {
    it('opens one dialog across renders', () => {
      render(buildPicker());

      screen.rerender(buildPicker({ value: SELECTED_VALUE }));

      expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
    });

    it('closes the dialog when it unmounts', () => {
      render(buildPicker({ mode: 'date' }));

      screen.unmount();

      expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
    });

    it.each(['onDismiss', 'onError'])('reports the dialog’s %s as a dismissal', (eventName) => {
      render(buildPicker());

      getNativeOptions()[eventName]();

      expect(onDismiss).toHaveBeenCalledTimes(1);
    });
  }
});
