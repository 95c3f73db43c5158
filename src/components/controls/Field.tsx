import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Icon } from '../basics/Icon';
import { Words } from '../basics/Words';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

export function FieldError({ message }: { message: string }) {
  // iOS has no live regions.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return (
    <View role="alert" style={styles.error}>
      <Icon name="alert-circle" size={16} tone="loss" />
      <Words variant="small" tone="loss" style={styles.message}>
        {message}
      </Words>
    </View>
  );
}

/** A control with its label above, and its error or hint below. */
export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }) {
  return (
    <View style={styles.field}>
      <Words variant="control" tone="muted">
        {label}
      </Words>
      {children}
      {error ? <FieldError message={error} /> : null}
      {!error && hint ? (
        <Words variant="small" tone="muted">
          {hint}
        </Words>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  error: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  message: { flex: 1 },
});
