import { render } from "@testing-library/react-native";
import { DatePicker } from "./date-picker";

const mockShowPicker = jest.fn();

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: (props) => mockShowPicker(props) ?? null,
  DateTimePickerAndroid: { open: (props) => mockShowPicker(props) },
}));

const VALUE = new Date(2027, 0, 10);

async function renderPicker(props) {
  await render(<DatePicker value={VALUE} language="de" onSelect={jest.fn()} onDismiss={jest.fn()} {...props} />);
  return mockShowPicker.mock.lastCall[0];
}

test("the picker starts at the value and respects the minimum date", async () => {
  const minimumDate = new Date(2027, 0, 8);

  expect(await renderPicker({ minimumDate })).toMatchObject({ mode: "date", value: VALUE, minimumDate });
});

test("a picked date is passed to onSelect", async () => {
  const onSelect = jest.fn();
  const pickerProps = await renderPicker({ onSelect });

  pickerProps.onValueChange({}, new Date(2027, 0, 24));

  expect(onSelect).toHaveBeenCalledWith(new Date(2027, 0, 24));
});
