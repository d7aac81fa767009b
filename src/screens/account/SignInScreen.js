import CodeStep from './CodeStep.js';
import EmailStep from './EmailStep.js';
import LinkStep from './LinkStep.js';
import NameStep from './NameStep.js';
import { useSignIn } from './useSignIn.js';

const STEPS = { email: EmailStep, code: CodeStep, name: NameStep };

export default function SignInScreen({ navigation, route }) {
  const signIn = useSignIn();
  const linkCode = route.params?.code;

  function discardLink() {
    navigation.setParams({ code: undefined });
    signIn.showEmailStep();
  }

  if (linkCode) {
    return <LinkStep key={linkCode} code={linkCode} signIn={signIn} onDiscard={discardLink} />;
  }
  const Step = STEPS[signIn.step];
  return <Step signIn={signIn} />;
}
