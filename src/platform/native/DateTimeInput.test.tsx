import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {AndroidDateTimeInput, IosDateTimeInput} from './DateTimeInput';

describe.each([
  {
    mode: 'date',
    value: '2027-01-31',
    text: '2027年1月31日',
    initialInstant: '2027-01-31T12:00Z',
    pickedInstant: '2027-02-01T00:00Z',
    expectedValue: '2027-02-01',
  },
  {
    mode: 'time',
    value: '00:05',
    text: '00:05',
    initialInstant: '2000-01-01T00:05Z',
    pickedInstant: '2027-01-07T23:30Z',
    expectedValue: '23:30',
  },
])(
  'a $mode',
  ({mode, value, text, initialInstant, pickedInstant, expectedValue}) => {
    function renderInput(Input) {
      const onChange = jest.fn();
      render(
        <Input
          mode={mode}
          value={value}
          label="When"
          locale="zh"
          onChange={onChange}
        />,
      );
      return onChange;
    }

    it('is exchanged with the iOS picker in UTC', () => {
      const onChange = renderInput(IosDateTimeInput);
      const picker = screen.getByLabelText('When');
      expect(picker.props).toMatchObject({
        timeZoneName: 'UTC',
        date: Date.parse(initialInstant),
      });

      fireEvent(picker, 'change', {
        nativeEvent: {timestamp: Date.parse(pickedInstant)},
      });
      expect(onChange).toHaveBeenCalledWith(expectedValue);
    });

    it('is exchanged with the Android dialog in UTC', () => {
      const openDialog = jest
        .spyOn(DateTimePickerAndroid, 'open')
        .mockImplementation();
      const onChange = renderInput(AndroidDateTimeInput);
      fireEvent.press(
        screen.getByRole('button', {name: 'When', value: {text}}),
      );
      const [dialogProps] = openDialog.mock.lastCall;
      expect(dialogProps).toMatchObject({
        mode,
        timeZoneName: 'UTC',
        value: new Date(initialInstant),
      });

      dialogProps.onValueChange({}, new Date(pickedInstant));
      expect(onChange).toHaveBeenCalledWith(expectedValue);
    });
  },
);
