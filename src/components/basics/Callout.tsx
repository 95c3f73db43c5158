import { StyleSheet, View } from 'react-native';
import { GAP, WELL_RADIUS, type Tone } from '@/constants/look';
import { useWellColour } from '@/hooks/useWellColour';
import { Icon, type IconName } from './Icon';
import { Words } from './Words';

interface CalloutProps {
  icon?: IconName;
  tone?: Tone;
  title?: string;
  text: string;
}

/** Something that the member should know here. */
export function Callout({ icon = 'information-circle', tone = 'accent', title, text }: CalloutProps) {
  return (
    <View style={[styles.callout, { backgroundColor: useWellColour() }]}>
      <Icon name={icon} tone={tone} size={18} />
      <View style={styles.words}>
        {title && (
          <Words variant="control" tone={tone}>
            {title}
          </Words>
        )}
        <Words variant="small">{text}</Words>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  callout: { flexDirection: 'row', gap: 8, padding: GAP, borderRadius: WELL_RADIUS },
  words: { flex: 1, gap: 2 },
});
