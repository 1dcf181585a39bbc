import { useSignIn } from '../../hooks/useSignIn';
import CodeStep from './CodeStep';
import EmailStep from './EmailStep';

export default function SignInScreen() {
  const steps = useSignIn();
  return steps.sent ? <CodeStep {...steps} /> : <EmailStep {...steps} />;
}
