import { DocumentsScreen } from '@/screens/documents';

export default function DocumentsRoute() {
  return <DocumentsScreen />;
}
