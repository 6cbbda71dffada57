import { Children, type ReactElement } from 'react';
import { Card, type CardProps } from './Card';
import { Divider } from './Divider';

/** A card with a divider between its children. */
export function RowGroup({ children, ...cardProps }: CardProps): ReactElement {
  return (
    <Card {...cardProps}>
      {Children.toArray(children).flatMap((row, index) =>
        index === 0 ? [row] : [<Divider key={index} />, row],
      )}
    </Card>
  );
}
