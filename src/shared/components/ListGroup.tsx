import React from 'react';

import { Card } from './Card';
import { Divider } from './Divider';

interface ListGroupProps extends React.PropsWithChildren {
  /** The default aligns dividers with the title of a `ListItem` that has an `IconTile`. */
  dividerInset?: number;
}

/** A card with a divider between its children. For long lists, use `ListGroupCell`. */
export const ListGroup: React.FC<ListGroupProps> = ({ dividerInset = 60, children }) => (
  <Card>
    {React.Children.toArray(children).flatMap((child, index) =>
      index === 0 ? [child] : [<Divider key={index} inset={dividerInset} />, child],
    )}
  </Card>
);
