import { Text } from './Text';

export function FieldError({ message }: { message: string | undefined }) {
  if (message === undefined) return null;
  return (
    <Text role="alert" variant="secondary" color="danger" className="px-1 pt-1">
      {message}
    </Text>
  );
}
