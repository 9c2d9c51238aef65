import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { useRoomForText } from '@hooks/useRoomForText';
import { AppText, type AppTextProps } from './AppText';
import { Spoken } from './Spoken';

// The narrowest window, in units of text size, that five columns fit.
const TABLE_WIDTH = 300;

/** A cell's text grows with the user's text size only as far as the columns allow. */
export const CellText = (props: AppTextProps) => {
  const fits = (useRoomForText() * useTheme().fontScale) / TABLE_WIDTH;
  return (
    <AppText size={15} align="center" maxScale={Math.max(1, fits)} {...props} />
  );
};

export const Cell = ({
  grow = 1,
  children,
}: {
  grow?: number;
  children?: ReactNode;
}) => <View style={[styles.cell, { flex: grow }]}>{children}</View>;

export const TableHead = ({ children }: { children: ReactNode }) => (
  <View aria-hidden style={styles.row}>
    {children}
  </View>
);

export const HeadText = (props: AppTextProps) => (
  <CellText size={12} tone="secondary" {...props} />
);

interface RowProps {
  index: number;
  spoken: string;
  testID: string;
  children: ReactNode;
}

export const TableRow = ({ index, spoken, testID, children }: RowProps) => {
  const stripe = { backgroundColor: useTheme().colours.tinted };
  return (
    <Spoken
      as={spoken}
      testID={testID}
      style={[styles.row, index % 2 === 0 && stripe]}>
      {children}
    </Spoken>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 48,
    borderRadius: 6,
  },
  cell: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
  },
});
