import React from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII } from '../constants';
import { useColors } from '../hooks';
import { Divider } from './Divider';

interface ListGroupCellProps extends React.PropsWithChildren {
  isFirst: boolean;
  isLast: boolean;
  dividerInset?: number;
}

/** One row of a virtualized list whose rows together look like a `ListGroup`. */
export const ListGroupCell: React.FC<ListGroupCellProps> = ({
  isFirst,
  isLast,
  dividerInset = 60,
  children,
}) => {
  const colors = useColors();
  return (
    <View
      style={[
        styles.cell,
        { backgroundColor: colors.surface },
        isFirst && styles.first,
        isLast && styles.last,
      ]}>
      {children}
      {!isLast && <Divider inset={dividerInset} />}
    </View>
  );
};

const styles = StyleSheet.create({
  cell: { overflow: 'hidden' },
  first: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  last: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
});
