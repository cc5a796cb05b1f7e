export const DateTimePickerAndroid = { open: jest.fn() };

/** Tests read its props. */
export default function DateTimePicker() {
  return null;
}
