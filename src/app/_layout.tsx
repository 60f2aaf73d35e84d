import type { ErrorBoundaryProps } from 'expo-router';

import { FailureScreen } from '@/components/layout/FailureScreen';
import { RootStack } from '@/components/layout/RootStack';

export const unstable_settings = { anchor: '(tabs)' };

export function ErrorBoundary({ retry }: ErrorBoundaryProps) {
  return <FailureScreen kind="render" onRetry={() => void retry()} />;
}

export default function RootLayout() {
  return <RootStack />;
}
