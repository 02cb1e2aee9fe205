import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { CodeStep } from '../../components/auth/CodeStep';
import { ContactStep } from '../../components/auth/ContactStep';
import { NameStep } from '../../components/auth/NameStep';
import { startSession } from '../../store/endpoints/session';

export default function SignInScreen() {
  const dispatch = useDispatch();
  const [contact, setContact] = useState('');
  const [codeSent, setCodeSent] = useState(false);
  const [namelessToken, setNamelessToken] = useState(null);

  function askForCode(typed) {
    setContact(typed);
    setCodeSent(true);
  }
  const enter = ({ token, user }) => (user.name ? dispatch(startSession(token)) : setNamelessToken(token));

  if (namelessToken) return <NameStep onNamed={(name) => dispatch(startSession(namelessToken, name))} />;
  if (codeSent) return <CodeStep contact={contact} onVerified={enter} onBack={() => setCodeSent(false)} />;
  return <ContactStep initial={contact} onSent={askForCode} />;
}
