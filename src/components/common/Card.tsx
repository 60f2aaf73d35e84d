import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

interface CardProps {
  children: ReactNode;
  className?: string;
}

export function Card({ children, className = '' }: CardProps) {
  return <View className={`rounded-card bg-card p-4 ${className}`}>{children}</View>;
}

/** A card whose children are rows, with a divider between each two. */
export function ListCard({ children, className = '' }: CardProps) {
  const rows = Children.toArray(children);
  return (
    <View className={`rounded-card bg-card px-4 ${className}`}>
      {Children.map(rows, (row, index) => (
        <View className={index > 0 ? 'border-t border-border' : ''}>{row}</View>
      ))}
    </View>
  );
}

interface ListCardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a virtualized list; consecutive segments look like a single ListCard. */
export function ListCardSegment({ isFirst, isLast, children }: ListCardSegmentProps) {
  return (
    <View
      className={`bg-card px-4 ${isFirst ? 'rounded-t-card' : ''} ${isLast ? 'rounded-b-card' : ''}`}
    >
      <View className={isFirst ? '' : 'border-t border-border'}>{children}</View>
    </View>
  );
}
