import { StyleSheet, Switch, View } from 'react-native';

import { colors, tones } from '../../theme';
import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'label' | 'description' | 'icon'> {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the control. */
export function SwitchRow({ value, onChange, ...props }: SwitchRowProps) {
  return (
    <ListRow
      {...props}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={value}
            disabled={props.disabled}
            thumbColor={value ? tones.success.text : colors.surface}
            trackColor={trackColors}
          />
        </View>
      }
    />
  );
}

const trackColors = { false: colors.control, true: colors.switchTrack };

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
