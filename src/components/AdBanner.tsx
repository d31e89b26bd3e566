import type { ReactElement } from 'react';
import { Suspense } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useServices } from '../hooks/useRuntime';
import type { AdSlotProps } from '../services/ads';

/** Takes no space when there is no ad provider, or when it fails or suspends. */
export function AdBanner({ placement }: AdSlotProps): ReactElement | null {
  const { AdSlot } = useServices();
  if (!AdSlot) {
    return null;
  }
  return (
    <ErrorBoundary fallback={null}>
      <Suspense>
        <AdSlot placement={placement} />
      </Suspense>
    </ErrorBoundary>
  );
}
