import AppText from '../../components/AppText.js';

export default function Note({ text }) {
  return (
    <AppText variant="secondary" color="textSecondary">
      {text}
    </AppText>
  );
}
