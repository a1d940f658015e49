import React from 'react';
import { StyleSheet, View } from 'react-native';

interface ModalBackgroundProps extends React.PropsWithChildren {
  isCovered: boolean;
}

/** Hides the content behind a sheet or a dialog from TalkBack, which ignores `aria-modal`. */
export const ModalBackground: React.FC<ModalBackgroundProps> = ({ isCovered, children }) => (
  <View
    collapsable={false}
    importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
    style={styles.fill}>
    {children}
  </View>
);

const styles = StyleSheet.create({ fill: { flex: 1 } });
