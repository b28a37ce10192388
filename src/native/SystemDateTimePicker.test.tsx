import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: {
    open: jest.fn(),
    dismiss: jest.fn().mockResolvedValue(true),
  },
}));

// The module chooses its component when it loads.
jest.replaceProperty(Platform, 'OS', 'android');
const { SystemDateTimePicker } = require('./SystemDateTimePicker');

const INITIAL_DATE = new Date('2027-01-13T14:15Z');
const PICKED_DAY = new Date('2027-01-20T14:15Z');
const PICKED_TIME = new Date('2027-01-20T08:30Z');

const props = {
  wallTimeMs: INITIAL_DATE.getTime(),
  is24Hour: true,
  onChange: jest.fn(),
  onClose: jest.fn(),
};

const getOpenDialog = () => DateTimePickerAndroid.open.mock.lastCall[0];

beforeEach(() => {
  jest.clearAllMocks();
  render(<SystemDateTimePicker {...props} />);
});

describe('on Android', () => {
  test('the date dialog opens first, in wall time', () => {
    expect(getOpenDialog()).toMatchObject({
      mode: 'date',
      value: INITIAL_DATE,
      timeZoneName: 'UTC',
    });
  });

  test('the time dialog follows on the picked day', () => {
    getOpenDialog().onValueChange({}, PICKED_DAY);

    expect(getOpenDialog()).toMatchObject({
      mode: 'time',
      value: PICKED_DAY,
      timeZoneName: 'UTC',
      is24Hour: true,
    });
  });

  test('confirming both dialogs reports one change and closes', () => {
    getOpenDialog().onValueChange({}, PICKED_DAY);
    getOpenDialog().onValueChange({}, PICKED_TIME);

    expect(props.onChange.mock.calls).toEqual([[PICKED_TIME.getTime()]]);
    expect(props.onClose).toHaveBeenCalledTimes(1);
  });

  test('dismissing the date dialog closes without a change', () => {
    getOpenDialog().onDismiss();

    expect(props.onChange).not.toHaveBeenCalled();
    expect(props.onClose).toHaveBeenCalledTimes(1);
  });

  test('dismissing the time dialog also discards the picked day', () => {
    getOpenDialog().onValueChange({}, PICKED_DAY);
    getOpenDialog().onDismiss();

    expect(props.onChange).not.toHaveBeenCalled();
    expect(props.onClose).toHaveBeenCalledTimes(1);
  });

  test('unmounting dismisses both dialogs', () => {
    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
  });

  test('a render with new props opens no second dialog', () => {
    screen.rerender(<SystemDateTimePicker {...props} onChange={() => {}} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });
});
