import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '../../theme';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface IntroProps {
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
}

/** The picture, question and explanation at the top of a form. */
export function Intro({ title, message, icon, tone = 'info' }: IntroProps) {
  return (
    <View style={styles.intro}>
      {icon && (
        <View style={styles.picture}>
          <IconTile icon={icon} tone={tone} size="lg" />
        </View>
      )}
      <Text role="heading" variant="headline">
        {title}
      </Text>
      {message ? <Text tone="secondary">{message}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: spacing.xs, marginBottom: spacing.xs },
  picture: { marginVertical: spacing.sm },
});
