import type { ReactNode } from 'react';
import { OptionGroup } from '@/components/export/option-group';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';

export function PdfContentsCard(): ReactNode {
  return (
    <Card className="py-3.5">
      <OptionGroup title="What it lists">
        <Text>
          Every pending, not billable and suppressed call in these dates, with the number of calls
          and the total minutes.
        </Text>
        <Text variant="caption" color="muted">
          A call is suppressed when it’s outside your work hours or with an excluded contact.
        </Text>
      </OptionGroup>
    </Card>
  );
}
