import { TagEditorScreen } from '@/screens/tag-editor';

export default function TagEditorRoute() {
  return <TagEditorScreen />;
}
