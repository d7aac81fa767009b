import QueryView from '../../../components/QueryView.js';
import Screen from '../../../components/Screen.js';
import DecisionHeader from './DecisionHeader.js';

/** Shows the loading or error state of `query` until `children(data)` can render a DecisionForm. */
export default function LoadedDecision({ action, query, children }) {
  if (query.data) return children(query.data);
  return (
    <Screen header={<DecisionHeader action={action} />}>
      <QueryView query={query} />
    </Screen>
  );
}
