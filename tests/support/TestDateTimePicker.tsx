import { parse } from 'date-fns/parse';
import { TextInput } from 'react-native';

/** Takes `YYYY-MM-DD` or `HH:mm` as text. */
export function TestDateTimePicker({ mode, value, onChange }) {
  const pattern = mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm';
  return (
    <TextInput
      testID="date-time-picker"
      onChangeText={(text) => onChange(parse(text, pattern, value))}
    />
  );
}
