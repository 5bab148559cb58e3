import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { cn } from "./class-names";

export function Card({ className, ...props }: ViewProps): ReactElement {
  return <View className={cn("overflow-hidden rounded-card border-continuous bg-card", className)} {...props} />;
}

function Separator(): ReactElement {
  return <View className="ml-3.5 h-px bg-border" />;
}

/** A card with a separator between its children. */
export function RowGroup({ children, ...props }: ViewProps): ReactElement {
  return (
    <Card {...props}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Separator />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

interface GroupedCellProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a `RowGroup` in a virtualised list, where the rows are separate cells. */
export function GroupedCell({ isFirst, isLast, children }: GroupedCellProps): ReactElement {
  return (
    <View className={cn("overflow-hidden bg-card", isFirst && "rounded-t-card", isLast && "rounded-b-card")}>
      {!isFirst && <Separator />}
      {children}
    </View>
  );
}
