import { StyleSheet, View } from 'react-native';

import { borderWidths, colors } from '../../theme';

export function Divider() {
  return <View style={styles.line} />;
}

const styles = StyleSheet.create({
  line: { height: borderWidths.thin, backgroundColor: colors.border },
});
