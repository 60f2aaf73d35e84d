import { useRef } from 'react';
import { Pressable, type GestureResponderEvent, type PressableProps } from 'react-native';

export const MAX_TAP_DISTANCE = 10;

interface TapTargetProps extends Omit<PressableProps, 'onPress'> {
  onPress: () => void;
}

/** A Pressable under a pan gesture. A release after the pointer has travelled is not a press. */
export function TapTarget({ onPress, ...props }: TapTargetProps) {
  const originRef = useRef<{ pageX: number; pageY: number }>(null);

  function handlePress(event: GestureResponderEvent) {
    const origin = originRef.current;
    originRef.current = null;
    const distance = origin
      ? Math.hypot(event.nativeEvent.pageX - origin.pageX, event.nativeEvent.pageY - origin.pageY)
      : 0;
    if (distance > MAX_TAP_DISTANCE) return;
    onPress();
  }

  return (
    <Pressable
      {...props}
      onPointerDown={({ nativeEvent: { pageX, pageY } }) => {
        originRef.current = { pageX, pageY };
      }}
      onPress={handlePress}
    />
  );
}
