import Button from '../../src/components/Button.js';

export default function FakeProviderButton({ provider, label, onPress }) {
  return <Button variant="secondary" icon={provider} label={label} onPress={onPress} />;
}
