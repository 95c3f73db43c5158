import { MemberSettingsScreen } from '@/screens/settings';

export default function SettingsRoute() {
  return <MemberSettingsScreen />;
}
