import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

const HALF_GAP = 5;

/** Lays its children out two to a row, in cells of equal width. */
export default function TwoColumns({ children, ...props }) {
  return (
    <View style={styles.grid} {...props}>
      {Children.map(children, (child) => (
        <View style={styles.cell}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -HALF_GAP },
  cell: { width: '50%', padding: HALF_GAP },
});
