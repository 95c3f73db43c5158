import { useDraftStore } from './draftStore';
import { useReportViewStore } from './reportViewStore';

/** Resets every store that holds something of the member's. */
export function forgetMemberState() {
  useDraftStore.setState(useDraftStore.getInitialState(), true);
  useReportViewStore.setState(useReportViewStore.getInitialState(), true);
}
