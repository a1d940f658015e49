import React from 'react';
import { Divider as PaperDivider } from 'react-native-paper';

interface DividerProps {
  inset?: number;
}

export const Divider: React.FC<DividerProps> = ({ inset = 0 }) => (
  <PaperDivider bold style={{ marginLeft: inset }} />
);
