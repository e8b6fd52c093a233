import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import AndroidDateTimePicker from '../../src/platform/dateTimePicker/AndroidDateTimePicker';
import IosDateTimePicker from '../../src/platform/dateTimePicker/IosDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'NativeDateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const NOW = Date.UTC(2027, 0, 11, 12);
const SELECTED_DATE = new Date(Date.UTC(2027, 0, 5, 12));
const SELECTED_TIME = new Date(Date.UTC(2027, 0, 5, 8, 30));

const createProps = () => ({
  value: NOW,
  maximumValue: NOW,
  locale: 'pl-PL',
  isDark: true,
  labels: { confirm: 'Done', cancel: 'Cancel' },
  onConfirm: jest.fn(),
  onDismiss: jest.fn(),
});

let props;

beforeEach(() => {
  jest.clearAllMocks();
  props = createProps();
});

describe('Android', () => {
  const getOpenDialog = () => DateTimePickerAndroid.open.mock.lastCall[0];
  const selectValue = date => getOpenDialog().onValueChange({}, date);

  beforeEach(() => {
    render(<AndroidDateTimePicker {...props} />);
  });

  it('asks for the date, then for the time on that date', () => {
    selectValue(SELECTED_DATE);
    expect(DateTimePickerAndroid.open.mock.calls).toMatchObject([
      [{ mode: 'date', value: new Date(NOW), maximumDate: new Date(NOW) }],
      [{ mode: 'time', value: SELECTED_DATE }],
    ]);
  });

  it('confirms after the second dialog', () => {
    selectValue(SELECTED_DATE);
    selectValue(SELECTED_TIME);
    expect(props.onConfirm.mock.calls).toEqual([[SELECTED_TIME.getTime()]]);
  });

  it('limits a later time of today to maximumValue', () => {
    selectValue(new Date(NOW));
    selectValue(new Date(NOW + 60000));
    expect(props.onConfirm).toHaveBeenCalledWith(NOW);
  });

  it('discards the date when the time dialog is cancelled', () => {
    selectValue(SELECTED_DATE);
    getOpenDialog().onDismiss();
    expect(props.onDismiss).toHaveBeenCalledTimes(1);
    expect(props.onConfirm).not.toHaveBeenCalled();
  });

  it('keeps its dialog and uses the new callback after a render', () => {
    const nextProps = { ...createProps(), maximumValue: NOW + 1000 };
    screen.rerender(<AndroidDateTimePicker {...nextProps} />);
    getOpenDialog().onDismiss();
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
    expect(nextProps.onDismiss).toHaveBeenCalledTimes(1);
  });

  it('closes its dialogs when unmounted', () => {
    screen.unmount();
    expect(DateTimePickerAndroid.dismiss.mock.calls).toEqual([
      ['date'],
      ['time'],
    ]);
  });
});

describe('iOS', () => {
  const getPicker = () => screen.UNSAFE_getByType(NativeDateTimePicker);

  beforeEach(() => {
    jest.useFakeTimers();
    render(<IosDateTimePicker {...props} />);
    fireEvent(getPicker(), 'valueChange', {}, SELECTED_TIME);
  });

  afterEach(() => jest.useRealTimers());

  it('uses the locale and the colour scheme of the app', () => {
    expect(getPicker().props).toMatchObject({
      locale: 'pl-PL',
      themeVariant: 'dark',
    });
  });

  it('confirms the selected value on Done', () => {
    fireEvent.press(screen.getByText('Done'));
    expect(props.onConfirm.mock.calls).toEqual([[SELECTED_TIME.getTime()]]);
  });

  it('discards the selected value on Cancel', () => {
    fireEvent.press(screen.getByText('Cancel'));
    expect(props.onDismiss).toHaveBeenCalledTimes(1);
    expect(props.onConfirm).not.toHaveBeenCalled();
  });
});
