import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/basics/Icon';
import { Words } from '@/components/basics/Words';
import { Row } from '@/components/rows/Row';
import { useBiometrics } from '@/hooks/useBiometrics';
import { Toggle } from './Toggle';

const HINT_KEYS = {
  ready: 'biometricsHint',
  noHardware: 'biometricsNoHardware',
  notEnrolled: 'biometricsNotEnrolled',
} as const;

export function BiometricsRow() {
  const { t } = useTranslation();
  const { support, isOn = false, turn } = useBiometrics();
  const toggle = (
    <Toggle
      label={t('biometricsUnlock')}
      isOn={isOn}
      disabled={support !== 'ready' && !isOn}
      onPress={() => turn(!isOn)}
    />
  );
  return (
    <Row leading={<Icon name="finger-print" />} title={t('biometricsUnlock')} trailing={toggle}>
      <Words variant="small" tone="muted" style={styles.hint}>
        {t(HINT_KEYS[support ?? 'ready'])}
      </Words>
    </Row>
  );
}

const styles = StyleSheet.create({
  hint: { marginTop: -4 },
});
