import { StyleSheet, View } from 'react-native';
import { WELL_RADIUS } from '@/constants/look';
import { usePalette } from '@/hooks/usePalette';
import { translucent } from '@/utils/colour';
import { Icon, type IconName } from '../basics/Icon';
import { Words } from '../basics/Words';
import { Tappable } from './Tappable';

const INSET = 3;
/** The well shades what is under it, so that it shows on a card and on the wash alike. */
const SHADE = 0.08;

interface WellSwitchProps<Value> {
  label: string;
  /** An option with an icon shows that alone, and its label is only spoken. */
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange: (value: Value) => void;
  isAccented?: boolean;
}

/** A segmented switch in a sunken well. */
export function WellSwitch<Value extends string>({
  label,
  options,
  value,
  onChange,
  isAccented,
}: WellSwitchProps<Value>) {
  const palette = usePalette();
  const chosen = isAccented
    ? ({ backgroundColor: palette.accent, tone: 'onAccent' } as const)
    : ({ backgroundColor: palette.scheme === 'dark' ? palette.page : palette.card, tone: 'text' } as const);
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.well, { backgroundColor: translucent(palette.text, SHADE) }]}
    >
      {options.map((option) => {
        const isOn = option.value === value;
        const tone = isOn ? chosen.tone : 'muted';
        return (
          <Tappable
            key={option.value}
            role="radio"
            aria-checked={isOn}
            aria-label={option.label}
            onPress={() => onChange(option.value)}
            style={styles.option}
          >
            <View style={[styles.face, isOn && { backgroundColor: chosen.backgroundColor }]}>
              {option.icon ? (
                <Icon name={option.icon} size={18} tone={tone} />
              ) : (
                <Words variant="control" tone={tone} maxFontSizeMultiplier={1.3} style={styles.label}>
                  {option.label}
                </Words>
              )}
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  well: { flexDirection: 'row', borderRadius: WELL_RADIUS },
  option: { flex: 1, flexDirection: 'row', padding: INSET },
  face: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: WELL_RADIUS - 2 },
  label: { textAlign: 'center' },
});
