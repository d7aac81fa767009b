import DecisionForm from './DecisionForm.js';

/** The route params are the props of DecisionForm, of which `action` and `id` are required. */
export default function DecisionScreen({ route }) {
  return <DecisionForm {...route.params} />;
}
