import { useReportViewStore } from './reportViewStore';

/** Resets every store that holds something of the member's. */
export function forgetMemberState() {
  useReportViewStore.setState(useReportViewStore.getInitialState(), true);
}
