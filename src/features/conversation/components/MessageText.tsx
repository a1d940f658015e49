import React from 'react';
import { StyleSheet } from 'react-native';

import { useLinkActions } from '@core/services/useLinkActions';
import { Text } from '@shared/components';
import type { ColorToken } from '@shared/constants';

interface MessageTextProps {
  text: string;
  color: ColorToken;
  isPlaceholder?: boolean;
}

const URL_PATTERN = /(https?:\/\/\S*[^\s.,!?;:)])/;

export const MessageText: React.FC<MessageTextProps> = ({ text, color, isPlaceholder }) => {
  const { openLink } = useLinkActions();
  return (
    <Text color={color} style={[styles.text, isPlaceholder && styles.placeholder]}>
      {text.split(URL_PATTERN).map((part, index) =>
        index % 2 === 0 ? (
          part
        ) : (
          <Text
            key={index}
            role="link"
            color={color}
            onPress={() => openLink(part)}
            style={[styles.text, styles.link]}>
            {part}
          </Text>
        ),
      )}
    </Text>
  );
};

const styles = StyleSheet.create({
  text: { flexShrink: 1, maxWidth: '100%', fontSize: 16, lineHeight: 21 },
  placeholder: { fontStyle: 'italic' },
  link: { textDecorationLine: 'underline' },
});
