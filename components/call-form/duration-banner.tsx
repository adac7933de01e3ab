import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/banner';
import type { Call } from '@/lib/calls/call';
import { INCLUDES_RINGING_LABEL, UNCERTAIN_DURATION_LABEL } from '@/lib/calls/call-labels';

interface DurationBannerProps {
  call: Pick<Call, 'durationAccuracy'>;
  onEditDuration(): void;
}

/** Says why a duration is not exact. */
export function DurationBanner({ call, onEditDuration }: DurationBannerProps): ReactNode {
  switch (call.durationAccuracy) {
    case 'exact':
      return null;
    case 'includes_ringing':
      return (
        <Banner
          tone="neutral"
          icon="ring-volume"
          title={INCLUDES_RINGING_LABEL}
          message="Timed from when you dialed, not from when they answered."
          action={{
            label: 'Adjust',
            accessibilityLabel: 'Adjust the duration',
            onPress: onEditDuration,
          }}
        />
      );
    case 'uncertain':
      return (
        <Banner
          tone="warning"
          icon="help-outline"
          title={UNCERTAIN_DURATION_LABEL}
          message="This call couldn’t be timed exactly. Check it before you bill."
          action={{
            label: 'Check',
            accessibilityLabel: 'Check the duration',
            onPress: onEditDuration,
          }}
        />
      );
  }
}
