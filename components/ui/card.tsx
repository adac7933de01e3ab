import { Children, Fragment, isValidElement } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ViewProps } from 'react-native';
import { mergeClassNames } from '@/components/ui/class-names';

export function Card({ className, ...props }: ViewProps): ReactNode {
  return (
    <View
      className={mergeClassNames('rounded-card border border-border bg-surface p-4', className)}
      {...props}
    />
  );
}

export function Divider(): ReactNode {
  return <View className="h-px bg-border" />;
}

/** Puts a divider between its children. */
export function DividedRows({ children }: { children: ReactNode }): ReactNode {
  return Children.toArray(children)
    .filter(isValidElement)
    .map((row, index) => (
      <Fragment key={row.key}>
        {index > 0 && <Divider />}
        {row}
      </Fragment>
    ));
}

/** A card of rows that bring their own vertical padding, such as `ListRow` and `ValueRow`. */
export function RowCard({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card className="py-0">
      <DividedRows>{children}</DividedRows>
    </Card>
  );
}
