import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/banner';
import { useRequestPermission } from '@/hooks/use-permissions';

export function TrackingOffBanner(): ReactNode {
  const requestPermission = useRequestPermission();

  return (
    <Banner
      tone="warning"
      icon="phone-disabled"
      title="Call tracking is off"
      message="You can still add calls by hand."
      action={{ label: 'Turn on', onPress: () => requestPermission.runAction('phoneState') }}
    />
  );
}
