import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Words } from '@/components/basics/Words';
import { Column, Columns } from '@/components/page/Columns';
import { ScrollPage } from '@/components/page/ScrollPage';
import { MemberCard } from './MemberCard';
import { PreferencesCard } from './PreferencesCard';
import { PrivacyCard } from './PrivacyCard';
import { SignOutButton } from './SignOutButton';

export function MemberSettingsScreen() {
  const { t } = useTranslation();
  return (
    <ScrollPage isTab title={t('settings')}>
      <Columns>
        <Column>
          <MemberCard />
          <PrivacyCard />
        </Column>
        <Column>
          <PreferencesCard />
          <SignOutButton />
          <Words variant="caption" tone="muted" style={styles.version}>
            {t('appVersion', { version: Constants.expoConfig?.version })}
          </Words>
        </Column>
      </Columns>
    </ScrollPage>
  );
}

const styles = StyleSheet.create({
  version: { textAlign: 'center' },
});
