import { StyleSheet, View } from 'react-native';
import { TOUCH_TARGET } from '@/constants/look';
import { Icon } from '../basics/Icon';
import { Words } from '../basics/Words';
import { Tappable } from '../controls/Tappable';

/** A large heading between cards. With `onPress` it has a chevron and leads on. */
export function SectionHeading({ title, onPress }: { title: string; onPress?: () => void }) {
  const heading = (
    <Words role="heading" aria-level={2} variant="section" style={styles.title}>
      {title}
    </Words>
  );
  if (!onPress) return <View style={styles.line}>{heading}</View>;
  return (
    <Tappable role="link" onPress={onPress} style={styles.line}>
      {heading}
      <Icon name="chevron-forward" size={22} tone="muted" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', minHeight: TOUCH_TARGET, marginBottom: -6 },
  title: { flex: 1 },
});
