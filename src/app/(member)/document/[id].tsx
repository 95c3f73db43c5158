import { DocumentScreen } from '@/screens/document';

export default function DocumentRoute() {
  return <DocumentScreen />;
}
