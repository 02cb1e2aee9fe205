import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { CodeStep } from '../../components/auth/CodeStep';
import { ContactStep } from '../../components/auth/ContactStep';
import { NameStep } from '../../components/auth/NameStep';
import { startSession } from '../../store/endpoints/session';
import { codeAwaited } from '../../store/slices/session';

const CODE_LIFE_MS = 10 * 60_000;

export default function SignInScreen() {
  const dispatch = useDispatch();
  const awaited = useSelector((state) => state.session.awaitedCode);
  const [contact, setContact] = useState(awaited?.contact ?? '');
  const [codeSent, setCodeSent] = useState(() => awaited?.until > Date.now());
  const [namelessToken, setNamelessToken] = useState(null);

  function askForCode(typed) {
    setContact(typed);
    setCodeSent(true);
    dispatch(codeAwaited({ contact: typed, until: Date.now() + CODE_LIFE_MS }));
  }

  function changeContact() {
    setCodeSent(false);
    dispatch(codeAwaited(null));
  }

  function enter({ token, user }) {
    dispatch(codeAwaited(null));
    return user.name ? dispatch(startSession(token)) : setNamelessToken(token);
  }

  if (namelessToken) return <NameStep onNamed={(name) => dispatch(startSession(namelessToken, name))} />;
  if (codeSent) return <CodeStep contact={contact} onVerified={enter} onBack={changeContact} />;
  return <ContactStep initial={contact} onSent={askForCode} />;
}
