import { fireEvent, screen } from '@testing-library/react-native';
import { runStep } from '@/test/support/render-app';

const ROW_LABEL = /^[^,]+, (Incoming|Outgoing|Unknown|Manual), /;

/** Returns the callers of the rendered rows, sorted, since a list's cells are in recycling order. */
export function listRowCallers() {
  return screen
    .queryAllByLabelText(ROW_LABEL)
    .map((row) => String(row.props.accessibilityLabel).split(',')[0])
    .sort();
}

export function getCallRow(caller: string) {
  return screen.getByLabelText(new RegExp(`^${caller}, `));
}

export async function longPressCallRow(caller: string) {
  await runStep(() => fireEvent(getCallRow(caller), 'longPress'));
}
