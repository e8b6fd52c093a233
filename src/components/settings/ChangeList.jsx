import { StyleSheet } from 'react-native';
import RowGroup from '../common/RowGroup';
import ChangeRow from './ChangeRow';

export default function ChangeList({ protocol, changes }) {
  return (
    <RowGroup color="transparent" style={styles.list}>
      {changes.map((change, index) => (
        <ChangeRow
          key={change.key}
          protocol={protocol}
          change={change}
          position={index + 1}
        />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ list: { paddingHorizontal: 0 } });
