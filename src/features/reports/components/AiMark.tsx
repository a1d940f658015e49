import React from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@shared/components';
import { useColors } from '@shared/hooks';

interface AiMarkProps {
  size: number;
}

export const AiMark: React.FC<AiMarkProps> = ({ size }) => {
  const { ai: backgroundColor } = useColors();
  return (
    <View
      style={[
        styles.mark,
        { width: size, height: size, borderRadius: size * 0.3, backgroundColor },
      ]}>
      <Icon name="creation" size={Math.round(size * 0.6)} color="surface" />
    </View>
  );
};

const styles = StyleSheet.create({ mark: { alignItems: 'center', justifyContent: 'center' } });
