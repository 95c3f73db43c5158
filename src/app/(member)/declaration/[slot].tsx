import { DeclarationScreen } from '@/screens/declaration';

export default function DeclarationRoute() {
  return <DeclarationScreen />;
}
