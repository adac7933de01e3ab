import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ListHeading } from '@/components/calls/list-heading';
import { Banner } from '@/components/ui/banner';
import { Text } from '@/components/ui/text';
import { useFormatter } from '@/hooks/use-locale';
import { formatCount } from '@/lib/format/count';
import { formatTotalTime } from '@/lib/format/duration';
import type { ReviewHeading } from '@/lib/review/review-items';
import { OUTSIDE_HOURS_DAY_COUNT } from '@/lib/review/review-sections';
import type { ReviewSection } from '@/lib/review/review-sections';

const SECTION_TITLES: Record<ReviewSection, string> = {
  pending: 'To decide',
  billable: 'To complete',
  suppressed: 'Outside work hours',
};

function NoClientBanner({ callCount }: { callCount: number }): ReactNode {
  return (
    <View className="pb-2.5">
      <Banner
        tone="warning"
        icon="person-off"
        title={`${formatCount(callCount, 'billable call')} without a client`}
        message="Choose who pays before you complete."
      />
    </View>
  );
}

export function SectionHeading({ section, callCount, totals }: ReviewHeading): ReactNode {
  const { formatMoney } = useFormatter();
  const totalTexts = totals
    ? [formatTotalTime(totals.billedSec), ...totals.amounts.map(formatMoney)]
    : [];
  const noClientCount = section === 'billable' && totals ? totals.noClientCount : 0;

  return (
    <View>
      <ListHeading
        title={SECTION_TITLES[section]}
        summary={[formatCount(callCount, 'call'), ...totalTexts].join(' · ')}
      />
      {noClientCount > 0 && <NoClientBanner callCount={noClientCount} />}
      {section === 'suppressed' && (
        <Text variant="caption" color="muted" className="-mt-1 px-0.5 pb-2.5">
          {`Calls with your clients in the last ${OUTSIDE_HOURS_DAY_COUNT} days that raised no prompt. The reminder doesn’t count them.`}
        </Text>
      )}
    </View>
  );
}
