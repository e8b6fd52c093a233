import { Children, Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import TintedCard from './TintedCard';

/** A card with a divider between its children. */
export default function RowGroup({ children, style, ...cardProps }) {
  return (
    <TintedCard style={[styles.card, style]} {...cardProps}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider bold />}
          {row}
        </Fragment>
      ))}
    </TintedCard>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: 0 } });
